/** Returns the right ascension of a point on the ecliptic. Angles are in radians (Meeus, formula 25.6). */
export function computeRightAscension(eclipticLongitude: number, obliquity: number): number {
  return Math.atan2(Math.cos(obliquity) * Math.sin(eclipticLongitude), Math.cos(eclipticLongitude));
}

/** Returns the declination of a point on the ecliptic. Angles are in radians (Meeus, formula 25.7). */
export function computeDeclination(eclipticLongitude: number, obliquity: number): number {
  return Math.asin(Math.sin(obliquity) * Math.sin(eclipticLongitude));
}
