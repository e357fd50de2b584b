import type { ScoredSegment } from '../domain/timing/score';
import { joinDetails } from './format';
import { t } from './i18n';
import { getHoraName } from './names';

/** Returns 'Jupiter hour · Supportive', after the name of any inauspicious period. */
export function describeRating({ inauspiciousPeriod, horaLord, signal }: ScoredSegment): string {
  return joinDetails([
    inauspiciousPeriod && t(`astrology.inauspiciousPeriods.${inauspiciousPeriod}`),
    getHoraName(horaLord),
    t(`astrology.signals.${signal}`),
  ]);
}
