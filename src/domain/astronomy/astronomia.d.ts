declare module 'astronomia/deltat' {
  /** Returns TT - UT in seconds. */
  export function deltaT(decimalYear: number): number;
}

declare module 'astronomia/nutation' {
  type NutationRadians = [inLongitude: number, inObliquity: number];

  /** Evaluates the IAU 1980 series. */
  export function nutation(julianEphemerisDay: number): NutationRadians;
  /** Evaluates the four leading terms, which are accurate to 0.5 arcseconds. */
  export function approxNutation(julianEphemerisDay: number): NutationRadians;
  /** Returns the mean obliquity of the ecliptic in radians. */
  export function meanObliquity(julianEphemerisDay: number): number;
}

declare module 'astronomia/sidereal' {
  /** Returns Greenwich mean sidereal time in seconds [0, 86400). */
  export function mean(julianDay: number): number;
}
