import { createRange, getCyclicItem, getItem } from '../array';
import type { Interval } from '../time/instant';
import { getDayPart, type SunEvents } from './day-grid';
import { findInauspiciousPeriodName, type InauspiciousPeriodName } from './inauspicious-period';
import type { Quality } from './quality';

export const CHOGHADIYA_NAMES = ['amrit', 'shubh', 'labh', 'char', 'rog', 'kaal', 'udveg'] as const;

export type ChoghadiyaName = (typeof CHOGHADIYA_NAMES)[number];

export interface Choghadiya extends Interval {
  /** 0 to 15, counted from sunrise. */
  index: number;
  name: ChoghadiyaName;
  quality: Quality;
  inauspiciousPeriod: InauspiciousPeriodName | null;
}

export const CHOGHADIYA_QUALITIES: Record<ChoghadiyaName, Quality> = {
  amrit: 'good',
  shubh: 'good',
  labh: 'good',
  char: 'neutral',
  rog: 'bad',
  kaal: 'bad',
  udveg: 'bad',
};

interface ChoghadiyaSequence {
  cycle: readonly ChoghadiyaName[];
  /** Indexed by weekday from Sunday. */
  firstNames: readonly ChoghadiyaName[];
}

const CHOGHADIYAS_PER_HALF_DAY = 8;

const DAY_SEQUENCE: ChoghadiyaSequence = {
  cycle: ['udveg', 'char', 'labh', 'amrit', 'kaal', 'shubh', 'rog'],
  firstNames: ['udveg', 'amrit', 'rog', 'labh', 'shubh', 'char', 'kaal'],
};

const NIGHT_SEQUENCE: ChoghadiyaSequence = {
  cycle: ['shubh', 'amrit', 'char', 'rog', 'kaal', 'labh', 'udveg'],
  firstNames: ['shubh', 'char', 'kaal', 'udveg', 'amrit', 'rog', 'labh'],
};

/** Returns the 16 choghadiyas from sunrise. weekday is 0 for Sunday. */
export function computeChoghadiyas(sunEvents: SunEvents, weekday: number): Choghadiya[] {
  const names = [...listNames(DAY_SEQUENCE, weekday), ...listNames(NIGHT_SEQUENCE, weekday)];
  return names.map((name, index) => {
    const { start, end } = getDayPart(sunEvents, CHOGHADIYAS_PER_HALF_DAY, index);
    const inauspiciousPeriod = findInauspiciousPeriodName(weekday, index);
    return { start, end, index, name, quality: CHOGHADIYA_QUALITIES[name], inauspiciousPeriod };
  });
}

function listNames({ cycle, firstNames }: ChoghadiyaSequence, weekday: number): ChoghadiyaName[] {
  const firstCycleIndex = cycle.indexOf(getItem(firstNames, weekday));
  return createRange(CHOGHADIYAS_PER_HALF_DAY).map((index) =>
    getCyclicItem(cycle, firstCycleIndex + index),
  );
}
