import { computeAscendant } from '../astronomy/ascendant';
import { computeSiderealLongitude, isRetrograde } from '../astronomy/ephemeris';
import { mapPlanets, type Planet } from '../astronomy/planet';
import type { Instant } from '../time/instant';
import { type BirthDetails, getBirthInstant, getBirthOffsetSeconds } from './birth-details';
import { type Dignity, getDignity } from './dignity';
import { getHouse, getNakshatra, getPada, getSign } from './zodiac';

export interface Ascendant {
  /** Sidereal degrees in [0, 360). */
  longitude: number;
  sign: number;
}

export interface Placement {
  planet: Planet;
  /** Sidereal degrees in [0, 360). */
  longitude: number;
  sign: number;
  /** The whole-sign house from the ascendant; null when the birth time is unknown. */
  house: number | null;
  nakshatra: number;
  pada: number;
  dignity: Dignity;
  isRetrograde: boolean;
}

export interface NatalChart {
  birthInstant: Instant;
  utcOffsetSeconds: number;
  /** null when the birth time is unknown. */
  ascendant: Ascendant | null;
  placements: Record<Planet, Placement>;
}

function computeNatalAscendant(birth: BirthDetails): Ascendant | null {
  if (birth.time === null) {
    return null;
  }
  const longitude = computeAscendant(getBirthInstant(birth), birth.city);
  return { longitude, sign: getSign(longitude) };
}

function computePlacement(
  planet: Planet,
  instant: Instant,
  ascendant: Ascendant | null,
): Placement {
  const longitude = computeSiderealLongitude(planet, instant);
  const sign = getSign(longitude);
  return {
    planet,
    longitude,
    sign,
    house: ascendant === null ? null : getHouse(sign, ascendant.sign),
    nakshatra: getNakshatra(longitude),
    pada: getPada(longitude),
    dignity: getDignity(planet, sign),
    isRetrograde: isRetrograde(planet, instant),
  };
}

export function computeNatalChart(birth: BirthDetails): NatalChart {
  const birthInstant = getBirthInstant(birth);
  const ascendant = computeNatalAscendant(birth);
  const placements = mapPlanets((planet) => computePlacement(planet, birthInstant, ascendant));
  return { birthInstant, utcOffsetSeconds: getBirthOffsetSeconds(birth), ascendant, placements };
}
