import { atom } from 'jotai';

import { hasEvents, listPastEvents, listUpcomingEvents } from '../../database/events';
import { eventCutoffAtom } from '../../state/events';
import { createQueryAtom } from '../../state/query';

export const EVENT_FILTERS = ['upcoming', 'past'] as const;

export type EventFilter = (typeof EVENT_FILTERS)[number];

const PAGE_SIZE = 30;
const QUERIES = { upcoming: listUpcomingEvents, past: listPastEvents };

const listQueryAtom = atom<{ filter: EventFilter; limit: number }>({
  filter: 'upcoming',
  limit: PAGE_SIZE,
});

/** Setting the filter returns to its first page. */
export const eventFilterAtom = atom(
  (get) => get(listQueryAtom).filter,
  (_get, set, filter: EventFilter) => set(listQueryAtom, { filter, limit: PAGE_SIZE }),
);

export const hasEventsAtom = createQueryAtom('events', hasEvents);

export const listedEventsAtom = createQueryAtom('events', (database, get) => {
  const { filter, limit } = get(listQueryAtom);
  return QUERIES[filter](database, get(eventCutoffAtom), limit);
});

export const loadNextPageAtom = atom(null, (get, set) => {
  const { filter, limit } = get(listQueryAtom);
  if (get(listedEventsAtom).length === limit) {
    set(listQueryAtom, { filter, limit: limit + PAGE_SIZE });
  }
});
