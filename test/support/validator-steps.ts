import { pickDate, pickTime, type User } from './pickers';
import { openTab, pressButton } from './press-button';
import { renderApp, type RenderAppOptions } from './render-app';

export async function renderValidator(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab(app.user, 'Chapters');
  await pressButton(app.user, 'Validate past event');
  return app;
}

export async function validatePastEvent(user: User, date: string, time: string) {
  await pickDate(user, 'Date', date);
  await pickTime(user, 'Time', time);
  await pressButton(user, 'Validate');
}
