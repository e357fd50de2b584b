import type { ScoredSegment } from '../../domain/timing/score';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';

/** Returns the names of segment's inauspicious period and signal, with subject between them. */
export function describeRating(
  { inauspiciousPeriod, signal }: ScoredSegment,
  subject?: string,
): string {
  return joinDetails([
    inauspiciousPeriod && t(`astrology.inauspiciousPeriods.${inauspiciousPeriod}`),
    subject,
    t(`astrology.signals.${signal}`),
  ]);
}

/** A supportive archetype advises beginning, so an inauspicious period takes the neutral one. */
export function getArchetype({ horaLord, inauspiciousPeriod, signal }: ScoredSegment): {
  name: string;
  sentence: string;
} {
  const archetypeSignal = inauspiciousPeriod && signal === 'supportive' ? 'neutral' : signal;
  return t(`share.archetypes.${horaLord}.${archetypeSignal}`, { returnObjects: true });
}
