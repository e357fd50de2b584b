import { createRange, getCyclicItem } from '../array';
import type { HoraLord } from '../astronomy/planet';
import type { Interval } from '../time/instant';
import { getDayPart, type SunEvents } from './day-grid';

export interface Hora extends Interval {
  /** 0 to 23, counted from sunrise. */
  index: number;
  lord: HoraLord;
  isNight: boolean;
}

const HORAS_PER_HALF_DAY = 12;
const HORA_CYCLE: readonly HoraLord[] = [
  'sun',
  'venus',
  'mercury',
  'moon',
  'saturn',
  'jupiter',
  'mars',
];

/** Returns the 24 horas from sunrise. dayLord rules the first. */
export function computeHoras(sunEvents: SunEvents, dayLord: HoraLord): Hora[] {
  const firstCycleIndex = HORA_CYCLE.indexOf(dayLord);
  return createRange(2 * HORAS_PER_HALF_DAY).map((index) => {
    const { start, end } = getDayPart(sunEvents, HORAS_PER_HALF_DAY, index);
    const lord = getCyclicItem(HORA_CYCLE, firstCycleIndex + index);
    return { start, end, index, lord, isNight: index >= HORAS_PER_HALF_DAY };
  });
}
