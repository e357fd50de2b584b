import { createPrefixPattern } from './prefix-pattern';
import { pressButton } from './press-button';
import { renderApp, type RenderAppOptions } from './render-app';

/** Launches the app and opens Settings. */
export async function renderSettings(options: RenderAppOptions = {}) {
  const app = await renderApp(options);
  await pressButton(app.user, 'Settings');
  return app;
}

/** Launches the app and presses the row of Settings whose accessible name starts with rowTitle. */
export async function renderSettingsPage(rowTitle: string, options: RenderAppOptions = {}) {
  const app = await renderSettings(options);
  await pressButton(app.user, createPrefixPattern(rowTitle));
  return app;
}
