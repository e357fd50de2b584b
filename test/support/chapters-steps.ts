import { openTab } from './press-button';
import { renderApp, type RenderAppOptions } from './render-app';

export async function renderChapters(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab(app.user, 'Chapters');
  return app;
}
