import type { BirthDetails } from '../domain/chart/birth-details';
import { formatCivilDate, formatUtcOffset, joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import type { TimeFormatter } from '../i18n/time-formatter';

/** Returns '14 May 1990 · 6:30 am', followed by the UTC offset if the user chose one. */
export function formatBirthDateTime(
  { date, time, utcOffsetSeconds }: BirthDetails,
  { formatClockTime }: TimeFormatter,
): string {
  return joinDetails([
    formatCivilDate(date, 'short'),
    time === null ? t('profile.unknownTimeSummary') : formatClockTime(time),
    utcOffsetSeconds !== null && formatUtcOffset(utcOffsetSeconds),
  ]);
}
