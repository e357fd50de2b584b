import { useAtomValue } from 'jotai';
import { useDeferredValue, useMemo, useState } from 'react';

import {
  type JournalEntry,
  type JournalQuery,
  listJournalEntries,
} from '../../database/journal-entries';
import { createQueryAtom } from '../../state/query';
import { mahadashaOptionsAtom } from './mahadasha-options';

export type EntryFilter = Omit<JournalQuery, 'limit'>;

export const EMPTY_FILTER: EntryFilter = { mahadashaLord: null, searchText: '' };

const PAGE_SIZE = 30;

interface EntrySearch {
  filter: EntryFilter;
  /** The filter that entries match. It lags behind filter, so that typing is never blocked. */
  appliedFilter: EntryFilter;
  entries: JournalEntry[];
  updateFilter(changes: Partial<EntryFilter>): void;
  loadNextPage(): void;
}

/** Reads the entries that match a filter, one page at a time. */
export function useEntrySearch(): EntrySearch {
  const mahadashaOptions = useAtomValue(mahadashaOptionsAtom);
  const [query, setQuery] = useState<JournalQuery>({ ...EMPTY_FILTER, limit: PAGE_SIZE });
  const deferredQuery = useDeferredValue(query);
  const entriesAtom = useMemo(
    () =>
      createQueryAtom('journalEntries', (database) => listJournalEntries(database, deferredQuery)),
    [deferredQuery],
  );
  const entries = useAtomValue(entriesAtom);

  function updateFilter(changes: Partial<EntryFilter>): void {
    setQuery({ ...query, ...changes, limit: PAGE_SIZE });
  }

  function loadNextPage(): void {
    if (entries.length === query.limit) {
      setQuery({ ...query, limit: query.limit + PAGE_SIZE });
    }
  }

  // Deleting the last entry of the selected Mahadasha removes its option.
  if (query.mahadashaLord && !mahadashaOptions.some(({ value }) => value === query.mahadashaLord)) {
    updateFilter({ mahadashaLord: null });
  }

  return { filter: query, appliedFilter: deferredQuery, entries, updateFilter, loadNextPage };
}
