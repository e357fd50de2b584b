import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { getEvent, type PlannedEvent } from '../../database/events';
import { createQueryAtom } from '../../state/query';

/** Returns null when no event has eventId. */
export function useEvent(eventId: string): PlannedEvent | null {
  return useAtomValue(
    useMemo(() => createQueryAtom('events', (database) => getEvent(database, eventId)), [eventId]),
  );
}
