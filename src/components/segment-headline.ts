import type { ScoredSegment } from '../domain/timing/score';
import { t } from '../i18n/i18n';

/** Returns the one-sentence guidance for segment. */
export function getSegmentHeadline({
  horaLord,
  inauspiciousPeriod,
  signal,
}: ScoredSegment): string {
  return inauspiciousPeriod
    ? t('now.inauspiciousHeadline')
    : t(`now.headlines.${horaLord}.${signal}`);
}
