import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import type { City } from '../../domain/location';
import { MS_PER_MINUTE } from '../../domain/time/instant';
import type { Category } from '../../domain/timing/category';
import type { WindowQuery } from '../../domain/timing/windows';
import { currentMinuteAtom } from '../../state/clock';
import { natalContextAtom } from '../../state/profile';
import { settingsAtom } from '../../state/settings';

/** Returns the query for windows in the user's active hours, from the next whole minute. */
export function useWindowQuery(city: City, category: Category): WindowQuery {
  const natal = useAtomValue(natalContextAtom);
  const hours = useAtomValue(settingsAtom).activeHours;
  const now = useAtomValue(currentMinuteAtom) + MS_PER_MINUTE;
  return useMemo(
    () => ({ context: { location: city, natal }, category, hours, now }),
    [category, city, hours, natal, now],
  );
}
