import { computeSiderealLongitude, isRetrograde } from './astronomy/ephemeris';
import { type Planet, PLANETS } from './astronomy/planet';
import { type BirthDetails, getBirthInstant } from './chart/birth-details';
import {
  type AlternativeSadeSati,
  listAlternativeMahadashaLords,
  listAlternativeSadeSatis,
} from './chart/birth-time-uncertainty';
import { type ActiveDasha, computeMahadashas, findActiveDasha } from './chart/dasha';
import { isMarkedRetrograde } from './chart/placements';
import { computeSadeSati, type SadeSatiState } from './chart/sade-sati';
import { getSign } from './chart/zodiac';
import type { Location } from './location';
import type { Instant } from './time/instant';
import { findHora } from './timing/find-hora';
import type { Hora } from './timing/hora';

export interface Transit {
  planet: Planet;
  sign: number;
  /** false for Rahu and Ketu, whose motion is never direct. */
  isTemporarilyRetrograde: boolean;
}

export interface PastEventReport extends ActiveDasha {
  /** true when the birth time is unknown. Only then can there be alternatives. */
  isApproximate: boolean;
  alternativeMahadashaLords: Planet[];
  /** null on a date without sunrise or sunset. */
  hora: Hora | null;
  /** In the order of PLANETS. */
  transits: Transit[];
  sadeSati: SadeSatiState;
  /** The state for each other sign that the natal Moon could have. */
  alternativeSadeSatis: AlternativeSadeSati[];
}

function computeTransit(planet: Planet, instant: Instant): Transit {
  return {
    planet,
    sign: getSign(computeSiderealLongitude(planet, instant)),
    isTemporarilyRetrograde: isMarkedRetrograde({
      planet,
      isRetrograde: isRetrograde(planet, instant),
    }),
  };
}

/** Returns the periods and planetary conditions that applied to birth at instant and location. */
export function computePastEventReport(
  birth: BirthDetails,
  instant: Instant,
  location: Location,
): PastEventReport {
  const birthInstant = getBirthInstant(birth);
  const moonLongitude = computeSiderealLongitude('moon', birthInstant);
  return {
    ...findActiveDasha(computeMahadashas(birthInstant, moonLongitude), instant),
    isApproximate: birth.time === null,
    alternativeMahadashaLords: listAlternativeMahadashaLords(birth, instant),
    hora: findHora(instant, location),
    transits: PLANETS.map((planet) => computeTransit(planet, instant)),
    sadeSati: computeSadeSati(getSign(moonLongitude), instant),
    alternativeSadeSatis: listAlternativeSadeSatis(birth, instant),
  };
}
