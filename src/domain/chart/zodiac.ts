// Every longitude parameter is sidereal, in degrees [0, 360).
import { getItem } from '../array';
import type { HoraLord } from '../astronomy/planet';

export const SIGN_COUNT = 12;
export const NAKSHATRA_COUNT = 27;
const DEGREES_PER_SIGN = 30;
const PADAS_PER_NAKSHATRA = 4;
const NAVAMSAS_PER_SIGN = 9;

/** The lords of the signs from Aries to Pisces. */
const SIGN_LORDS: readonly HoraLord[] = [
  'mars',
  'venus',
  'mercury',
  'moon',
  'sun',
  'mercury',
  'venus',
  'mars',
  'jupiter',
  'saturn',
  'saturn',
  'jupiter',
];

/** Converts longitude to units of which divisionCount make a full circle. */
function convertToDivisions(longitude: number, divisionCount: number): number {
  return (longitude * divisionCount) / 360;
}

/** Returns the sign that contains longitude, from 1 (Aries) to 12 (Pisces). */
export function getSign(longitude: number): number {
  return Math.floor(longitude / DEGREES_PER_SIGN) + 1;
}

export function getDegreesInSign(longitude: number): number {
  return longitude % DEGREES_PER_SIGN;
}

/** Returns the nakshatra that contains longitude, from 1 (Ashwini) to 27 (Revati). */
export function getNakshatra(longitude: number): number {
  return Math.floor(convertToDivisions(longitude, NAKSHATRA_COUNT)) + 1;
}

/** Returns the part of its nakshatra that precedes longitude, in [0, 1). */
export function getNakshatraFraction(longitude: number): number {
  return convertToDivisions(longitude, NAKSHATRA_COUNT) % 1;
}

/** Returns the quarter of its nakshatra that contains longitude, from 1 to 4. */
export function getPada(longitude: number): number {
  return Math.floor(getNakshatraFraction(longitude) * PADAS_PER_NAKSHATRA) + 1;
}

/** Returns the sign of longitude in the navamsa (D9) chart, from 1 to 12. */
export function getNavamsaSign(longitude: number): number {
  const navamsaIndex = Math.floor(convertToDivisions(longitude, SIGN_COUNT * NAVAMSAS_PER_SIGN));
  return (navamsaIndex % SIGN_COUNT) + 1;
}

/** Returns the whole-sign house of sign, from 1 to 12, counted from firstHouseSign. */
export function getHouse(sign: number, firstHouseSign: number): number {
  return ((sign - firstHouseSign + SIGN_COUNT) % SIGN_COUNT) + 1;
}

export function getSignLord(sign: number): HoraLord {
  return getItem(SIGN_LORDS, sign - 1);
}
