import { useAtomValue } from 'jotai';

import type { CivilDate } from '../domain/time/civil-date';
import type { Instant } from '../domain/time/instant';
import { formatCivilDate } from '../i18n/format';
import { t } from '../i18n/i18n';
import { todayAtom } from '../state/location';
import { useTimeFormatter } from '../state/time-formatter';

/** Returns a formatter for the times on the page of date. Only today's page says 'tomorrow'. */
export function useAlmanacTime(date: CivilDate): (instant: Instant) => string {
  const { formatDate, formatRelativeTime, formatTime } = useTimeFormatter();
  const today = useAtomValue(todayAtom);

  return function formatAlmanacTime(instant) {
    const isOnDate = formatDate(instant, 'short') === formatCivilDate(date, 'short');
    return date === today || isOnDate
      ? formatRelativeTime(instant, date)
      : t('common.timeOnDate', {
          time: formatTime(instant),
          date: formatDate(instant, 'dayAndMonthShort'),
        });
  };
}
