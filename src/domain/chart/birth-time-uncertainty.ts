import { computeSiderealLongitude } from '../astronomy/ephemeris';
import type { Planet } from '../astronomy/planet';
import type { ClockTime } from '../time/civil-date';
import type { Instant } from '../time/instant';
import { type BirthDetails, getBirthInstant } from './birth-details';
import { computeMahadashas, findActiveDasha, listDashaLordsFrom } from './dasha';
import { computeSadeSati, type SadeSatiState } from './sade-sati';
import { getSign } from './zodiac';

export interface AlternativeSadeSati {
  moonSign: number;
  state: SadeSatiState;
}

const EARLIEST_TIME: ClockTime = '00:00';
const LATEST_TIME: ClockTime = '23:59';

function computeNatalSign(birth: BirthDetails, planet: Planet): number {
  return getSign(computeSiderealLongitude(planet, getBirthInstant(birth)));
}

function computeMahadashaLord(birth: BirthDetails, instant: Instant): Planet {
  const birthInstant = getBirthInstant(birth);
  const moonLongitude = computeSiderealLongitude('moon', birthInstant);
  return findActiveDasha(computeMahadashas(birthInstant, moonLongitude), instant).mahadasha.lord;
}

/**
 * Returns the signs of planet during the birth date, except its sign at noon. Empty when the birth
 * time is known.
 */
export function listAlternativeSigns(birth: BirthDetails, planet: Planet): number[] {
  if (birth.time !== null) {
    return [];
  }
  const noonSign = computeNatalSign(birth, planet);
  return [EARLIEST_TIME, LATEST_TIME]
    .map((time) => computeNatalSign({ ...birth, time }, planet))
    .filter((sign) => sign !== noonSign);
}

export function listAlternativeMoonSigns(birth: BirthDetails): number[] {
  return listAlternativeSigns(birth, 'moon');
}

/** Returns the Sade Sati state at instant for each sign of listAlternativeMoonSigns(birth). */
export function listAlternativeSadeSatis(
  birth: BirthDetails,
  instant: Instant,
): AlternativeSadeSati[] {
  return listAlternativeMoonSigns(birth).map((moonSign) => ({
    moonSign,
    state: computeSadeSati(moonSign, instant),
  }));
}

/**
 * Returns the Mahadasha lords at instant for all times on the birth date, in order of birth time,
 * except the lord for noon. Empty when the birth time is known.
 */
export function listAlternativeMahadashaLords(birth: BirthDetails, instant: Instant): Planet[] {
  if (birth.time !== null) {
    return [];
  }
  const earliestLord = computeMahadashaLord({ ...birth, time: EARLIEST_TIME }, instant);
  const noonLord = computeMahadashaLord(birth, instant);
  const latestLord = computeMahadashaLord({ ...birth, time: LATEST_TIME }, instant);
  // Twelve hours shift the cycle by up to 11 years, so a whole Mahadasha can lie between samples.
  const lords = listDashaLordsFrom(earliestLord);
  return lords.slice(0, lords.indexOf(latestLord) + 1).filter((lord) => lord !== noonLord);
}
