import type { Planet } from '../astronomy/planet';
import type { SadeSatiPhase } from '../chart/sade-sati';
import type { CivilDate, ClockTime } from '../time/civil-date';
import type { Instant, Interval } from '../time/instant';
import { toInstant } from '../time/time-zone';
import type { Hora } from '../timing/hora';
import { DEFAULT_ACTIVE_HOURS, type HourRange } from '../timing/hour-range';
import type { ScoredSegment } from '../timing/score';
import type { TimingWindow } from '../timing/windows';

/** A 'renewal' alert marks the end of the scheduled daily alerts. */
export type Alert = { deliveryInstant: Instant } & (
  | { kind: 'hora'; hora: Hora; segment: ScoredSegment }
  | { kind: 'rahuKaal'; date: CivilDate; period: Interval; nextWindow: TimingWindow | null }
  | { kind: 'morningSummary'; dayLord: Planet; bestWindow: TimingWindow | null }
  | { kind: 'antardasha'; lord: Planet; mahadashaLord: Planet; end: Instant }
  | { kind: 'sadeSati'; state: SadeSatiPhase | 'paused' | 'ended' }
  | { kind: 'renewal' }
);

/** Returns the start of activeHours, or the default start when they last all day. */
export function getMorningTime({ start, end }: HourRange): ClockTime {
  return start === end ? DEFAULT_ACTIVE_HOURS.start : start;
}

export function getMorningInstant(
  date: CivilDate,
  activeHours: HourRange,
  timeZone: string,
): Instant {
  return toInstant(date, getMorningTime(activeHours), timeZone);
}

/**
 * Returns the first limit alerts after now, in delivery order. If that omits the renewal alert,
 * a renewal alert replaces the last one.
 */
export function selectNearestAlerts(alerts: Alert[], now: Instant, limit: number): Alert[] {
  const futureAlerts = alerts
    .filter(({ deliveryInstant }) => deliveryInstant > now)
    .sort((first, second) => first.deliveryInstant - second.deliveryInstant);
  const omitsRenewal = futureAlerts.slice(limit).some(({ kind }) => kind === 'renewal');
  return futureAlerts
    .slice(0, limit)
    .map((alert, index) =>
      omitsRenewal && index === limit - 1
        ? { kind: 'renewal', deliveryInstant: alert.deliveryInstant }
        : alert,
    );
}
