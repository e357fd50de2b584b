import { atom } from 'jotai';

import type { CivilDate } from '../../domain/time/civil-date';
import { todayAtom } from '../../state/location';
import { currentVedicDayAtom } from '../../state/timing';

/** The date of the current Vedic day, which is yesterday before sunrise. On a polar date, today. */
export const currentDateAtom = atom((get) => get(currentVedicDayAtom)?.date ?? get(todayAtom));

/** Returns the route parameters that show date. Picking currentDate resumes following the clock. */
export function createDayParams(date: CivilDate, currentDate: CivilDate): { date?: CivilDate } {
  return { date: date === currentDate ? undefined : date };
}
