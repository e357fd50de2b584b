import { atom } from 'jotai';

import { getItem } from '../domain/array';
import { containsInstant, type Instant } from '../domain/time/instant';
import { getDateInterval } from '../domain/time/time-zone';
import type { Hora } from '../domain/timing/hora';
import { type ScoredSegment, scoreSegment } from '../domain/timing/score';
import type { TimingContext } from '../domain/timing/timing-context';
import { listVedicDays, type VedicDay } from '../domain/timing/vedic-day';
import { currentInstantAtom } from './clock';
import { currentCityAtom, todayAtom } from './location';
import { natalContextAtom } from './profile';

/** Null while the user has no location. */
export const timingContextAtom = atom((get): TimingContext | null => {
  const location = get(currentCityAtom);
  return location && { location, natal: get(natalContextAtom) };
});

/** The Vedic days that overlap the current civil date. */
const nearbyVedicDaysAtom = atom((get): VedicDay[] => {
  const city = get(currentCityAtom);
  return city ? listVedicDays(getDateInterval(get(todayAtom), city.timeZone), city) : [];
});

/** Changes at sunrise. Null without a location and on a polar date. */
export const currentVedicDayAtom = atom((get): VedicDay | null => {
  const now = get(currentInstantAtom);
  return (
    get(nearbyVedicDaysAtom).find((day) => day.sunrise <= now && now < day.nextSunrise) ?? null
  );
});

/** The start of a Vedic day that begins later today. */
export const upcomingSunriseAtom = atom((get): Instant | undefined => {
  const now = get(currentInstantAtom);
  return get(nearbyVedicDaysAtom).find((day) => day.sunrise > now)?.sunrise;
});

const currentDaySegmentsAtom = atom((get): ScoredSegment[] => {
  const natal = get(natalContextAtom);
  return (
    get(currentVedicDayAtom)?.segments.map((segment) => scoreSegment(segment, natal, null)) ?? []
  );
});

const currentSegmentAtom = atom((get) => {
  const now = get(currentInstantAtom);
  return get(currentDaySegmentsAtom).find((segment) => containsInstant(segment, now));
});

export interface CurrentTiming {
  day: VedicDay;
  hora: Hora;
  segment: ScoredSegment;
  /** The segments of day, scored without a category. */
  daySegments: ScoredSegment[];
}

/** Changes at each segment boundary. Null without a location and on a polar date. */
export const currentTimingAtom = atom((get): CurrentTiming | null => {
  const day = get(currentVedicDayAtom);
  const segment = get(currentSegmentAtom);
  if (!day || !segment) {
    return null;
  }
  return {
    day,
    segment,
    hora: getItem(day.horas, segment.horaIndex),
    daySegments: get(currentDaySegmentsAtom),
  };
});
