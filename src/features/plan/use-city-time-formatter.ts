import { useAtomValue } from 'jotai';

import type { City } from '../../domain/location';
import type { Instant } from '../../domain/time/instant';
import { t } from '../../i18n/i18n';
import { createTimeFormatter, type TimeFormatter } from '../../i18n/time-formatter';
import { uses24HourClockAtom } from '../../state/settings';

interface CityTimeFormatter extends TimeFormatter {
  /** Returns '2:35 pm', or '2:35 pm on Sat 16 Jan' when instant is not on the date of start. */
  formatTimeFrom(instant: Instant, start: Instant): string;
}

/** Returns the formatter for an event's city, whose zone differs from the user's after travel. */
export function useCityTimeFormatter({ timeZone }: City): CityTimeFormatter {
  const formatter = createTimeFormatter(timeZone, useAtomValue(uses24HourClockAtom));
  const { formatDate, formatTime } = formatter;

  function formatTimeFrom(instant: Instant, start: Instant): string {
    const time = formatTime(instant);
    return formatDate(instant, 'short') === formatDate(start, 'short')
      ? time
      : t('common.timeOnDate', { time, date: formatDate(instant, 'weekdayShort') });
  }

  return { ...formatter, formatTimeFrom };
}
