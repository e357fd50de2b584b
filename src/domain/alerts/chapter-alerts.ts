import { getCycleAt, type Mahadasha } from '../chart/dasha';
import type { NatalContext } from '../chart/natal-context';
import { computeSadeSati, listSadeSatiCycles } from '../chart/sade-sati';
import { addDays } from '../time/civil-date';
import { containsInstant, type Instant, type Interval } from '../time/instant';
import { toLocalDateTime } from '../time/time-zone';
import type { HourRange } from '../timing/hour-range';
import { type Alert, getMorningInstant } from './alert';

/**
 * Returns an alert for each change of Antardasha or Sade Sati phase in interval, delivered on the
 * first morning after it. Changes that an unknown birth time leaves undated are omitted.
 */
export function listChapterAlerts(
  interval: Interval,
  { mahadashas, moonNakshatra, moonSign }: NatalContext,
  activeHours: HourRange,
  timeZone: string,
): Alert[] {
  const hasBirthTime = moonNakshatra !== null;
  return [
    ...(hasBirthTime ? listAntardashaChanges(mahadashas, interval) : []),
    ...(moonSign === null ? [] : listSadeSatiChanges(moonSign, interval)),
  ]
    .filter(({ deliveryInstant }) => containsInstant(interval, deliveryInstant))
    .map((alert) => ({
      ...alert,
      deliveryInstant: findNextMorningInstant(alert.deliveryInstant, activeHours, timeZone),
    }));
}

function listAntardashaChanges(mahadashas: Mahadasha[], interval: Interval): Alert[] {
  return getCycleAt(mahadashas, interval.start).flatMap((mahadasha) =>
    mahadasha.antardashas.map(({ lord, start, end }) => ({
      kind: 'antardasha',
      deliveryInstant: start,
      lord,
      mahadashaLord: mahadasha.lord,
      end,
    })),
  );
}

function listSadeSatiChanges(moonSign: number, interval: Interval): Alert[] {
  const boundaries = listSadeSatiCycles(moonSign, interval)
    .flatMap((cycle) => cycle.transits)
    .flatMap(({ start, end }) => [start, end]);
  return [...new Set(boundaries)].map((deliveryInstant) => {
    const { phase, status } = computeSadeSati(moonSign, deliveryInstant);
    const state = phase ?? (status === 'paused' ? 'paused' : 'ended');
    return { kind: 'sadeSati', deliveryInstant, state };
  });
}

function findNextMorningInstant(
  instant: Instant,
  activeHours: HourRange,
  timeZone: string,
): Instant {
  const { date } = toLocalDateTime(instant, timeZone);
  const morningInstant = getMorningInstant(date, activeHours, timeZone);
  return morningInstant >= instant
    ? morningInstant
    : getMorningInstant(addDays(date, 1), activeHours, timeZone);
}
