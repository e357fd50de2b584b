import type { Interval } from '../time/instant';

export const INAUSPICIOUS_PERIOD_NAMES = ['rahuKaal', 'yamaganda', 'gulika'] as const;

export type InauspiciousPeriodName = (typeof INAUSPICIOUS_PERIOD_NAMES)[number];

export interface InauspiciousPeriod extends Interval {
  name: InauspiciousPeriodName;
}

/** The 1-based eighth of the daytime that each period occupies, by weekday from Sunday. */
const DAYTIME_EIGHTHS: Record<InauspiciousPeriodName, readonly number[]> = {
  rahuKaal: [8, 2, 7, 5, 6, 4, 3],
  yamaganda: [5, 4, 3, 2, 1, 7, 6],
  gulika: [7, 6, 5, 4, 3, 2, 1],
};

/** Returns the period that coincides with the choghadiya at choghadiyaIndex on weekday, if any. */
export function findInauspiciousPeriodName(
  weekday: number,
  choghadiyaIndex: number,
): InauspiciousPeriodName | null {
  const eighth = choghadiyaIndex + 1;
  return (
    INAUSPICIOUS_PERIOD_NAMES.find((name) => DAYTIME_EIGHTHS[name][weekday] === eighth) ?? null
  );
}
