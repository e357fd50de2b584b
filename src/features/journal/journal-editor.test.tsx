import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildJournalEntry } from '../../../test/support/builders';
import { TROMSO } from '../../../test/support/cities';
import {
  getEntryInput,
  renderJournal,
  startEntry,
  writeEntry,
} from '../../../test/support/journal-steps';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { listAllJournalEntries } from '../../database/journal-entries';
import { MS_PER_HOUR } from '../../domain/time/instant';

describe('a new entry', () => {
  it('rejects blank text', async () => {
    const { user } = await renderJournal();

    await writeEntry(user, ' \n ');

    expect(screen.getByRole('alert')).toHaveTextContent('Write a few words before saving.');
  });

  it('keeps pasted text over the limit and shows an error', async () => {
    const { user } = await renderJournal();

    await writeEntry(user, 'a'.repeat(5001));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 5,000 characters/);
    expect(getEntryInput()).toHaveDisplayValue('a'.repeat(5001));
  });

  it('saves text that was shortened to the limit', async () => {
    const { database, user } = await renderJournal();
    await writeEntry(user, 'a'.repeat(5001));

    await user.paste(getEntryInput(), 'a'.repeat(5000));
    await pressButton(user, 'Save');

    expect(listAllJournalEntries(database)).toMatchObject([{ text: 'a'.repeat(5000) }]);
  });

  it('takes the hora in which it is saved', async () => {
    const { advanceTime, database, user } = await renderJournal();
    await startEntry(user, 'A slow note.');

    await advanceTime(MS_PER_HOUR);
    await pressButton(user, 'Save');

    expect(listAllJournalEntries(database)).toMatchObject([{ horaLord: 'mars' }]);
  });

  it.each([
    ['without a location', null],
    ['during polar night', TROMSO],
  ])('saves with no hora tag %s', async (_name, manualCity) => {
    const { database, user } = await renderJournal({ settings: { manualCity } });

    await writeEntry(user, 'Still worth noting.');

    expect(listAllJournalEntries(database)).toMatchObject([
      { mahadashaLord: 'mars', horaLord: null },
    ]);
  });

  it('gains the hora tag when a city is picked in the editor', async () => {
    const { database, user } = await renderJournal({ settings: { manualCity: null } });
    await startEntry(user, 'Back home.');

    await pressButton(user, 'Pick a city to tag the hour');
    await pressButton(user, 'I’m in Pune');
    await pressButton(user, 'Save');

    expect(listAllJournalEntries(database)).toMatchObject([
      { text: 'Back home.', horaLord: 'jupiter' },
    ]);
  });

  it('stores one row after a double tap on Save', async () => {
    const { database, user } = await renderJournal();
    await startEntry(user, 'Once.');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listAllJournalEntries(database)).toHaveLength(1);
  });

  it('shows a toast and keeps the text when the write fails', async () => {
    const { database, failWrites, toasts, user } = await renderJournal();
    await startEntry(user, 'Do not lose this.');
    failWrites(true);

    await pressButton(user, 'Save');

    expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t save. Try again.' }]);
    expect(getEntryInput()).toHaveDisplayValue('Do not lose this.');
    expect(listAllJournalEntries(database)).toEqual([]);
  });
});

describe('an entry about an event', () => {
  const event = buildEvent({
    title: 'Housewarming',
    start: Date.parse('2015-01-01T12:00:00+05:30'),
  });

  async function renderEventReview() {
    const app = await renderApp({
      events: [event],
      launchTarget: { screen: 'event', eventId: event.id },
    });
    await pressButton(app.user, 'How did it go?');
    return app;
  }

  it('names the event and asks how it went', async () => {
    await renderEventReview();

    expect(screen.getByRole('heading', { name: 'Housewarming' })).toBeOnTheScreen();
    expect(screen.getByPlaceholderText('How did it go?')).toBeOnTheScreen();
  });

  it('carries the tags of the event’s start', async () => {
    const { database, user } = await renderEventReview();

    await user.paste(getEntryInput(), 'Everyone came.');
    await pressButton(user, 'Save');

    expect(listAllJournalEntries(database)).toMatchObject([
      { eventId: event.id, mahadashaLord: 'moon', antardashaLord: 'rahu', horaLord: 'moon' },
    ]);
  });
});

describe('a saved entry', () => {
  const entry = buildJournalEntry({ text: 'First wording.' });

  async function renderSavedEntry() {
    const app = await renderJournal({ journalEntries: [entry] });
    await pressButton(app.user, /^First wording/);
    return app;
  }

  it('is listed with its new text and its original tags after an edit', async () => {
    const { user } = await renderSavedEntry();

    await user.paste(getEntryInput(), 'Second wording.');
    await pressButton(user, 'Save');

    expect(screen.getByRole('button', { name: /^Second wording/ })).toHaveTextContent(
      /Rahu chapter.*Jupiter period.*Saturn hour/,
    );
  });

  it('keeps the edited text and the stored row when the write fails', async () => {
    const { database, failWrites, user } = await renderSavedEntry();
    await user.paste(getEntryInput(), 'Second wording.');
    failWrites(true);

    await pressButton(user, 'Save');

    expect(getEntryInput()).toHaveDisplayValue('Second wording.');
    expect(listAllJournalEntries(database)).toEqual([entry]);
  });

  it('explains its tags', async () => {
    const { user } = await renderSavedEntry();

    await pressButton(user, 'Rahu chapter, Jupiter period, Saturn hour');

    expect(screen.getByText('Antardasha')).toBeOnTheScreen();
  });

  it('is kept when its deletion is cancelled', async () => {
    const { database, user } = await renderSavedEntry();

    await pressButton(user, 'Delete entry');
    await pressButton(user, 'Cancel');

    expect(listAllJournalEntries(database)).toEqual([entry]);
  });

  it('stays open with a toast when its deletion fails', async () => {
    const { failWrites, toasts, user } = await renderSavedEntry();
    failWrites(true);

    await pressButton(user, 'Delete entry');
    await pressButton(user, 'Delete');

    expect(toasts).toEqual([{ kind: 'error', title: 'Couldn’t delete. Try again.' }]);
    expect(getEntryInput()).toHaveDisplayValue('First wording.');
  });
});
