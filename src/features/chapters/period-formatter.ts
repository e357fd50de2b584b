import { atom, useAtomValue } from 'jotai';

import { formatDashaRange, formatDateRange } from '../../components/format-period';
import { computeAge, computeDashaLength } from '../../domain/chart/lifetime';
import type { Interval } from '../../domain/time/instant';
import { t } from '../../i18n/i18n';
import { hasBirthTimeAtom } from '../../state/profile';
import { timeFormatterAtom } from '../../state/time-formatter';
import { birthInstantAtom } from './chapters-state';

const LENGTH_UNITS = ['years', 'months', 'days'] as const;

/** Returns '1 year 18 days', without the units whose count is 0. */
export function formatDashaLength(interval: Interval): string {
  const length = computeDashaLength(interval);
  const parts = LENGTH_UNITS.filter((unit) => length[unit] > 0).map((unit) =>
    t(`chapters.lengths.${unit}`, { count: length[unit] }),
  );
  return parts.length > 0 ? parts.join(' ') : t('chapters.lengths.underOneDay');
}

interface PeriodFormatter {
  /** Returns '2 Dec 2022 – 2 Dec 2029'. */
  formatDateRange(interval: Interval): string;
  /** Returns the date range, or '2022 – 2029 · approximate' when the birth time is unknown. */
  formatDashaRange(interval: Interval): string;
  /** Returns 'Age 32 to 39', or 'Birth to age 16' for an interval that starts before birth. */
  formatAgeRange(interval: Interval): string;
}

const periodFormatterAtom = atom((get): PeriodFormatter => {
  const formatter = get(timeFormatterAtom);
  const hasBirthTime = get(hasBirthTimeAtom);
  const birthInstant = get(birthInstantAtom);

  function formatAgeRange({ start, end }: Interval): string {
    const startAge = computeAge(birthInstant, start);
    const endAge = computeAge(birthInstant, end);
    if (start > birthInstant) {
      return t('chapters.ages.range', { startAge, endAge });
    }
    return endAge === 0 ? t('chapters.ages.firstYear') : t('chapters.ages.fromBirth', { endAge });
  }

  return {
    formatDateRange: (interval) => formatDateRange(interval, 'short', formatter),
    formatDashaRange: (interval) => formatDashaRange(interval, hasBirthTime, formatter),
    formatAgeRange,
  };
});

export function usePeriodFormatter(): PeriodFormatter {
  return useAtomValue(periodFormatterAtom);
}
