import { computeSiderealLongitude } from '../astronomy/ephemeris';
import { type BirthDetails, getBirthInstant } from './birth-details';
import { listAlternativeMoonSigns } from './birth-time-uncertainty';
import { computeMahadashas, type Mahadasha } from './dasha';
import { getNakshatra, getSign } from './zodiac';

/** The values of a natal chart on which scores and Moon factors depend. */
export interface NatalContext {
  mahadashas: Mahadasha[];
  /** null when the birth time is unknown. */
  moonNakshatra: number | null;
  /** null when the birth time is unknown and the Moon changes sign during the birth date. */
  moonSign: number | null;
}

export function createNatalContext(birth: BirthDetails): NatalContext {
  const birthInstant = getBirthInstant(birth);
  const moonLongitude = computeSiderealLongitude('moon', birthInstant);
  const isMoonSignCertain = listAlternativeMoonSigns(birth).length === 0;
  return {
    mahadashas: computeMahadashas(birthInstant, moonLongitude),
    moonNakshatra: birth.time === null ? null : getNakshatra(moonLongitude),
    moonSign: isMoonSignCertain ? getSign(moonLongitude) : null,
  };
}
