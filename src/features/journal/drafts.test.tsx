import { screen } from '@testing-library/react-native';

import { buildJournalDraft, buildJournalEntry } from '../../../test/support/builders';
import { PUNE } from '../../../test/support/cities';
import { getEntryInput, renderJournal, startEntry } from '../../../test/support/journal-steps';
import { pressBackButton } from '../../../test/support/press-back-button';
import { openTab, pressButton } from '../../../test/support/press-button';
import type { RenderedApp } from '../../../test/support/render-app';
import { listJournalDrafts, saveJournalDrafts } from '../../database/journal-drafts';

async function relaunchJournal({ relaunchApp, user }: RenderedApp) {
  await relaunchApp();
  await openTab(user, 'Journal');
}

describe('writing a draft', () => {
  it('stores the text within a second, even if typing continues', async () => {
    const { advanceTime, database, user } = await renderJournal();
    await startEntry(user, 'Half');

    await advanceTime(600);
    await user.paste(getEntryInput(), 'Half a thought');
    await advanceTime(400);

    expect(listJournalDrafts(database)).toMatchObject([{ text: 'Half a thought' }]);
  });

  it('stores the text at once when the app moves to the background', async () => {
    const { database, moveToBackground, user } = await renderJournal();
    await startEntry(user, 'Half a thought');

    await moveToBackground();

    expect(listJournalDrafts(database)).toMatchObject([{ text: 'Half a thought' }]);
  });

  it('deletes the draft when its text is erased', async () => {
    const { advanceTime, database, user } = await renderJournal();
    await startEntry(user, 'Half a thought');
    await advanceTime(1000);

    await user.clear(getEntryInput());
    await advanceTime(1000);

    expect(listJournalDrafts(database)).toEqual([]);
  });

  it('leaves no draft after a save, even with a write pending', async () => {
    const { advanceTime, database, user } = await renderJournal();
    await startEntry(user, 'Half a thought');
    await advanceTime(1000);
    await user.paste(getEntryInput(), 'A whole thought');

    await pressButton(user, 'Save');
    await advanceTime(1000);

    expect(listJournalDrafts(database)).toEqual([]);
  });

  it('shows one toast for repeated write failures', async () => {
    const { advanceTime, failWrites, toasts, user } = await renderJournal();
    failWrites(true);

    await startEntry(user, 'Half');
    await advanceTime(1000);
    await user.paste(getEntryInput(), 'Half a thought');
    await advanceTime(1000);

    expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t keep your draft' }]);
  });
});

describe('leaving the editor', () => {
  it('does not ask when nothing changed', async () => {
    const { user } = await renderJournal();
    await pressButton(user, 'Write your first entry');

    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'No entries yet' })).toBeOnTheScreen();
  });

  it('keeps the text when the user keeps editing', async () => {
    const { user } = await renderJournal();
    await startEntry(user, 'Half a thought');

    await pressBackButton();
    await pressButton(user, 'Keep editing');

    expect(getEntryInput()).toHaveDisplayValue('Half a thought');
  });

  it('deletes the draft when the user discards the text', async () => {
    const { advanceTime, database, user } = await renderJournal();
    await startEntry(user, 'Half a thought');
    await advanceTime(1000);

    await pressBackButton();
    await pressButton(user, 'Discard');

    expect(listJournalDrafts(database)).toEqual([]);
  });
});

describe('after a relaunch', () => {
  it.each(['Continue writing', 'Write your first entry'])(
    'resumes a new entry from "%s"',
    async (buttonName) => {
      const app = await renderJournal();
      await startEntry(app.user, 'Half a thought');
      await relaunchJournal(app);

      await pressButton(app.user, buttonName);

      expect(getEntryInput()).toHaveDisplayValue('Half a thought');
    },
  );

  it('resumes the unsaved changes to an entry', async () => {
    const app = await renderJournal({
      journalEntries: [buildJournalEntry({ text: 'First wording.' })],
    });
    await pressButton(app.user, /^First wording/);
    await app.user.paste(getEntryInput(), 'Second wording.');
    await relaunchJournal(app);

    await pressButton(app.user, 'Continue writing');
    await pressButton(app.user, 'Save');

    expect(screen.getByText(/wording/)).toHaveTextContent('Second wording.');
  });

  it('resumes a past event with its own tags', async () => {
    const app = await renderJournal();
    const pastEvent = {
      instant: Date.parse('2015-01-01T12:00:00+05:30'),
      city: PUNE,
      eventId: null,
    };
    saveJournalDrafts(app.database, [buildJournalDraft({ pastEvent })]);
    await relaunchJournal(app);

    await pressButton(app.user, 'Continue writing');

    expect(
      screen.getByRole('button', { name: 'Moon chapter, Rahu period, Moon hour' }),
    ).toBeOnTheScreen();
  });

  it('rejects a recovered draft that is over the limit', async () => {
    const app = await renderJournal();
    await startEntry(app.user, 'a'.repeat(5001));
    await relaunchJournal(app);

    await pressButton(app.user, 'Continue writing');
    await pressButton(app.user, 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 5,000 characters/);
  });

  it('offers an older draft of the same target once the newer one is discarded', async () => {
    const app = await renderJournal();
    saveJournalDrafts(app.database, [
      buildJournalDraft({ text: 'Older', updatedAt: 1 }),
      buildJournalDraft({ text: 'Newer', updatedAt: 2 }),
    ]);
    await relaunchJournal(app);

    await pressButton(app.user, 'Discard draft');
    await pressButton(app.user, 'Discard');

    expect(screen.getByText('Older')).toBeOnTheScreen();
  });

  it('keeps offering a draft that could not be discarded', async () => {
    const app = await renderJournal();
    await startEntry(app.user, 'Half a thought');
    await relaunchJournal(app);
    app.failWrites(true);

    await pressButton(app.user, 'Discard draft');
    await pressButton(app.user, 'Discard');

    expect(app.toasts).toMatchObject([{ kind: 'error' }]);
    expect(screen.getByText('Half a thought')).toBeOnTheScreen();
  });
});
