import type { Interval } from '../domain/time/instant';
import { type DateStyle, joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import type { TimeFormatter } from '../i18n/time-formatter';

interface DisplayedInterval extends Interval {
  /** Replaces the date of start. */
  startText?: string;
}

/** Returns '2014 – 2023', or '2014' when both ends have the same text in style. */
export function formatDateRange(
  interval: DisplayedInterval,
  style: DateStyle,
  { formatDate }: TimeFormatter,
): string {
  const startText = interval.startText ?? formatDate(interval.start, style);
  const endText = formatDate(interval.end, style);
  return startText === endText ? startText : `${startText} – ${endText}`;
}

/** Returns '2 Dec 2022 – 2 Dec 2029', or '2022 – 2029 · approximate' if hasBirthTime is false. */
export function formatDashaRange(
  interval: DisplayedInterval,
  hasBirthTime: boolean,
  formatter: TimeFormatter,
): string {
  return hasBirthTime
    ? formatDateRange(interval, 'short', formatter)
    : joinDetails([formatDateRange(interval, 'year', formatter), t('chapters.approximate.label')]);
}
