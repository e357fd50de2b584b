export const ARCSECONDS_PER_DEGREE = 3600;

/** Returns the angle in [0, 360) that is equivalent to degrees. */
export function normalizeDegrees(degrees: number): number {
  const remainder = degrees % 360;
  // The second modulo returns 0, not 360, for a zero or tiny negative remainder.
  return remainder > 0 ? remainder : (remainder + 360) % 360;
}

/** Returns the angle in [-180, 180) that is equivalent to degrees. */
export function normalizeSignedDegrees(degrees: number): number {
  return normalizeDegrees(degrees + 180) - 180;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}
