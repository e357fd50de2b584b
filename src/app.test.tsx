import { screen } from '@testing-library/react-native';

import { createInjectedFailure } from '../dev/fakes/injected-failure';
import { buildJournalEntry } from '../test/support/builders';
import { pressButton } from '../test/support/press-button';
import { renderApp } from '../test/support/render-app';

const ENTRY = buildJournalEntry();

/** Makes the navigator throw once, outside the error boundary of any screen. */
async function renderNavigatorError() {
  const app = await renderApp({ journalEntries: [ENTRY] });
  jest.spyOn(app.notificationScheduler, 'subscribeToTaps').mockImplementationOnce(() => {
    throw createInjectedFailure('subscribeToTaps');
  });
  await app.relaunchApp();
  return app;
}

describe('after an error in the navigator', () => {
  it('exports the journal', async () => {
    const { sharer, user } = await renderNavigatorError();

    await pressButton(user, 'Export a backup');
    await pressButton(user, 'Export');

    expect(JSON.parse(sharer.getSharedFiles()[0].content).journalEntries).toEqual([ENTRY]);
  });

  it('opens Now on a retry', async () => {
    const { user } = await renderNavigatorError();

    await pressButton(user, 'Try again');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});
