import type { Instant } from '../domain/time/instant';
import type { ScoredSegment, Signal } from '../domain/timing/score';
import type { ScoredHora } from '../domain/timing/scored-hora';
import { t } from '../i18n/i18n';
import { getSignalTone } from './signal-badge';

interface HoraRating {
  label: string;
  tone: Signal;
}

function createRating(segment: ScoredSegment): HoraRating {
  return { label: t(`astrology.signals.${segment.signal}`), tone: getSignalTone(segment) };
}

/**
 * Returns one rating for each distinct signal of hora. A supportive hora that an inauspicious period
 * halves is labelled with the time at which that period starts or ends.
 */
export function listHoraRatings(
  { segments }: ScoredHora,
  formatTime: (instant: Instant) => string,
): HoraRating[] {
  const [first, second] = segments;
  if (!first || !second || first.signal !== second.signal) {
    return segments.map(createRating);
  }
  if (first.signal === 'supportive' && getSignalTone(first) !== getSignalTone(second)) {
    const key = first.inauspiciousPeriod ? 'day.supportiveFrom' : 'day.supportiveUntil';
    return [{ label: t(key, { time: formatTime(second.start) }), tone: 'supportive' }];
  }
  return [createRating(first.inauspiciousPeriod ? second : first)];
}
