import { fireEventAsync, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildProfileWithBirth } from '../../../test/support/birth-profile';
import { buildJournalEntry } from '../../../test/support/builders';
import { LONDON } from '../../../test/support/cities';
import { renderJournal, writeEntry } from '../../../test/support/journal-steps';
import type { User } from '../../../test/support/pickers';
import { pressButton } from '../../../test/support/press-button';
import { createRange } from '../../domain/array';

const MARS_ENTRY = buildJournalEntry({
  text: 'I didn’t rush the café visit.',
  taggedInstant: Date.parse('2027-01-10T07:30:00+05:30'),
  mahadashaLord: 'mars',
});
const MOON_ENTRY = buildJournalEntry({
  text: 'Moved into my first flat.',
  taggedInstant: Date.parse('2015-01-01T12:00:00+05:30'),
  mahadashaLord: 'moon',
  isPastEvent: true,
});
const journalEntries = [MOON_ENTRY, MARS_ENTRY];

function searchEntries(user: User, searchText: string) {
  return user.paste(screen.getByPlaceholderText('Search your notes'), searchText);
}

function selectChapter(user: User, name: string) {
  return user.press(screen.getByRole('radio', { name }));
}

function getLoadedEntries() {
  return screen.UNSAFE_getByType(FlatList).props.data;
}

describe('list', () => {
  it('shows one heading per month, newest first', async () => {
    await renderJournal({ journalEntries: [...journalEntries, buildJournalEntry()] });

    const headings = screen.getAllByRole('heading', { name: /^January/ });

    expect(headings.map(({ props }) => props.children)).toEqual(['January 2027', 'January 2015']);
  });

  it('marks a past event', async () => {
    await renderJournal({ journalEntries });

    expect(screen.getByText('Past event · Thu 1 Jan, 12:00 pm')).toBeOnTheScreen();
  });

  it('does not round the time of an entry into the future', async () => {
    const { user } = await renderJournal({ now: '2027-01-31T23:59:45+05:30' });

    await writeEntry(user, 'Late thought.');

    expect(screen.getByText('Today, 11:59 pm')).toBeOnTheScreen();
  });

  it('keeps the local time of an entry after travel, and names its offset', async () => {
    await renderJournal({ journalEntries, settings: { manualCity: LONDON } });

    expect(screen.getByText('Sun 10 Jan, 7:30 am · UTC+5:30')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  const manyEntries = createRange(100).map(() => buildJournalEntry());

  it('reads one page when it opens', async () => {
    await renderJournal({ journalEntries: manyEntries });

    expect(getLoadedEntries()).toHaveLength(30);
  });

  it('reads the next page at the end of the list', async () => {
    await renderJournal({ journalEntries: manyEntries });

    await fireEventAsync(screen.getByText('January 2027'), 'endReached');

    expect(getLoadedEntries()).toHaveLength(60);
  });
});

describe('Mahadasha filter', () => {
  it('shows only the entries of the selected Mahadasha', async () => {
    const { user } = await renderJournal({ journalEntries });

    await selectChapter(user, 'Moon 2012–22');

    expect(screen.getByText(MOON_ENTRY.text)).toBeOnTheScreen();
    expect(screen.queryByText(MARS_ENTRY.text)).not.toBeOnTheScreen();
  });

  it('omits the years of a tag that the current chart contradicts', async () => {
    await renderJournal({ journalEntries: [buildJournalEntry({ mahadashaLord: 'saturn' })] });

    expect(screen.getByRole('radio', { name: 'Saturn' })).toBeOnTheScreen();
  });

  it('marks the years as approximate without a birth time', async () => {
    const profile = buildProfileWithBirth({ time: null });

    await renderJournal({ profile, journalEntries });

    expect(screen.getByRole('radio', { name: /^Moon about \d{4}–\d{2}$/ })).toBeOnTheScreen();
  });

  it('returns to All when the last entry of the selected Mahadasha is deleted', async () => {
    const { user } = await renderJournal({ journalEntries });
    await selectChapter(user, 'Moon 2012–22');

    await pressButton(user, /^Moved into/);
    await pressButton(user, 'Delete entry');
    await pressButton(user, 'Delete');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });
});

describe('search', () => {
  it.each(['CAFE', "didn't", ' rush  the '])('finds an entry by "%s"', async (searchText) => {
    const { user } = await renderJournal({ journalEntries });

    await searchEntries(user, searchText);

    expect(screen.getByText(MARS_ENTRY.text)).toBeOnTheScreen();
    expect(screen.queryByText(MOON_ENTRY.text)).not.toBeOnTheScreen();
  });

  it('offers all entries when none matches', async () => {
    const { user } = await renderJournal({ journalEntries });
    await searchEntries(user, 'monsoon');

    await pressButton(user, 'Show all entries');

    expect(screen.getByText(MARS_ENTRY.text)).toBeOnTheScreen();
  });

  it('offers the other chapters when the selected one has no match', async () => {
    const { user } = await renderJournal({ journalEntries });
    await selectChapter(user, 'Mars 2022–29');
    await searchEntries(user, 'flat');

    await pressButton(user, 'Search all chapters');

    expect(screen.getByText(MOON_ENTRY.text)).toBeOnTheScreen();
  });

  it('does not hide a newly written entry', async () => {
    const { user } = await renderJournal({ journalEntries });
    await searchEntries(user, 'flat');

    await writeEntry(user, 'Something else.');

    expect(screen.getByText('Something else.')).toBeOnTheScreen();
  });
});
