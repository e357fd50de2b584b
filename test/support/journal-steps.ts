import { screen } from '@testing-library/react-native';

import type { User } from './pickers';
import { openTab, pressButton } from './press-button';
import { renderApp, type RenderAppOptions } from './render-app';

export async function renderJournal(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab(app.user, 'Journal');
  return app;
}

export function getEntryInput() {
  return screen.getByLabelText('Journal entry');
}

/** Navigates from the Journal to a new, unsaved entry that holds text. */
export async function startEntry(user: User, text: string) {
  await pressButton(user, /^Write/);
  await user.paste(getEntryInput(), text);
}

export async function writeEntry(user: User, text: string) {
  await startEntry(user, text);
  await pressButton(user, 'Save');
}
