import { createRange, getItem } from '../array';
import { HORA_LORDS, type HoraLord } from '../astronomy/planet';
import { findSolarNoon, findSunrise, findSunset } from '../astronomy/sun-events';
import type { Location } from '../location';
import { addDays, type CivilDate, countDaysBetween, getWeekday } from '../time/civil-date';
import { type Instant, type Interval, MS_PER_DAY } from '../time/instant';
import { getDateInterval, toLocalDateTime } from '../time/time-zone';
import { type Choghadiya, computeChoghadiyas } from './choghadiya';
import { getDayPart, type SunEvents } from './day-grid';
import { computeHoras, type Hora } from './hora';
import type { InauspiciousPeriod } from './inauspicious-period';
import { computeSegments, type Segment } from './segment';

/** The day from one sunrise to the next. Every list is in time order. */
export interface VedicDay extends SunEvents {
  date: CivilDate;
  dayLord: HoraLord;
  horas: Hora[];
  choghadiyas: Choghadiya[];
  segments: Segment[];
  inauspiciousPeriods: InauspiciousPeriod[];
  /** The midday muhurta; null on a Wednesday. */
  abhijit: Interval | null;
}

const WEDNESDAY = 3;
const MUHURTAS_PER_HALF_DAY = 15;
const ABHIJIT_INDEX = 7;

/** Returns the Vedic day of date, or null when its sunrise, sunset or next sunrise is missing. */
export function computeVedicDay(date: CivilDate, location: Location): VedicDay | null {
  const sunEvents = findSunEvents(date, location);
  if (sunEvents === null) {
    return null;
  }
  const weekday = getWeekday(date);
  const dayLord = getItem(HORA_LORDS, weekday);
  const horas = computeHoras(sunEvents, dayLord);
  const choghadiyas = computeChoghadiyas(sunEvents, weekday);
  return {
    date,
    dayLord,
    ...sunEvents,
    horas,
    choghadiyas,
    segments: computeSegments({ date, dayLord, horas, choghadiyas }),
    inauspiciousPeriods: listInauspiciousPeriods(choghadiyas),
    abhijit:
      weekday === WEDNESDAY ? null : getDayPart(sunEvents, MUHURTAS_PER_HALF_DAY, ABHIJIT_INDEX),
  };
}

/** Returns the Vedic day that contains instant, or null when no hora does. */
export function findVedicDay(instant: Instant, location: Location): VedicDay | null {
  const { date } = toLocalDateTime(instant, location.timeZone);
  // Next to a polar day, the sunrise of the following date can precede midnight.
  for (const dayOffset of [0, -1, 1]) {
    const day = computeVedicDay(addDays(date, dayOffset), location);
    if (day !== null && day.sunrise <= instant && instant < day.nextSunrise) {
      return day;
    }
  }
  return null;
}

/** Returns the Vedic days that overlap interval, in time order. */
export function listVedicDays({ start, end }: Interval, location: Location): VedicDay[] {
  const firstDate = addDays(toLocalDateTime(start, location.timeZone).date, -1);
  const lastDate = addDays(toLocalDateTime(end - 1, location.timeZone).date, 1);
  return createRange(countDaysBetween(firstDate, lastDate) + 1)
    .map((dayOffset) => computeVedicDay(addDays(firstDate, dayOffset), location))
    .filter((day) => day !== null)
    .filter((day) => day.sunrise < end && start < day.nextSunrise);
}

function findSunEvents(date: CivilDate, location: Location): SunEvents | null {
  const meanNoon = findMeanSolarNoon(date, location);
  if (meanNoon === null) {
    return null;
  }
  const noon = findSolarNoon(meanNoon, location.longitude);
  const nextNoon = findSolarNoon(meanNoon + MS_PER_DAY, location.longitude);
  const sunrise = findSunrise(noon, location);
  const sunset = findSunset(noon, location);
  const nextSunrise = findSunrise(nextNoon, location);
  if (sunrise === null || sunset === null || nextSunrise === null) {
    return null;
  }
  return { sunrise, sunset, nextSunrise };
}

/** Returns the mean solar noon that falls on date, or null when timeZone skips date. */
function findMeanSolarNoon(date: CivilDate, { longitude, timeZone }: Location): Instant | null {
  const { start, end } = getDateInterval(date, timeZone);
  const epochNoon = Math.round(((180 - longitude) / 360) * MS_PER_DAY);
  const meanNoon = epochNoon + Math.ceil((start - epochNoon) / MS_PER_DAY) * MS_PER_DAY;
  return meanNoon < end ? meanNoon : null;
}

function listInauspiciousPeriods(choghadiyas: Choghadiya[]): InauspiciousPeriod[] {
  return choghadiyas.flatMap(({ start, end, inauspiciousPeriod }) =>
    inauspiciousPeriod === null ? [] : [{ start, end, name: inauspiciousPeriod }],
  );
}
