import type { SavedAnalysis } from '../../database/analyses';
import type { CivilDate } from '../../domain/time/civil-date';
import { toLocalDateTime } from '../../domain/time/time-zone';
import { formatCivilDate, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';

/** Returns 'Communication · Next 7 days · Pune'. A range that did not start today has its date. */
export function describeSearch(
  { category, rangeDays, city, createdAt }: SavedAnalysis,
  today: CivilDate,
): string {
  const firstDate = toLocalDateTime(createdAt, city.timeZone).date;
  const range =
    firstDate === today
      ? t(`analysis.currentRanges.days${rangeDays}`)
      : t(`analysis.earlierRanges.days${rangeDays}`, { date: formatCivilDate(firstDate, 'short') });
  return joinDetails([t(`astrology.categories.${category}`), range, city.name]);
}
