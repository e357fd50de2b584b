import type { Coordinates } from '../location';
import { containsInstant, type Instant, type Interval } from '../time/instant';

/** Wider than the app's calendar, so that a search may run past either end of it. */
const EPHEMERIS_INTERVAL: Interval = { start: Date.UTC(1800, 0, 1), end: Date.UTC(2300, 0, 1) };

export function assertEphemerisInstant(instant: Instant): void {
  if (!containsInstant(EPHEMERIS_INTERVAL, instant)) {
    throw new RangeError(
      `instant must be epoch milliseconds in the years 1800 to 2299, received ${instant}`,
    );
  }
}

export function assertLongitude(longitude: number): void {
  assertMagnitude('longitude', longitude, 180);
}

export function assertCoordinates({ latitude, longitude }: Coordinates): void {
  assertMagnitude('latitude', latitude, 90);
  assertLongitude(longitude);
}

function assertMagnitude(parameterName: string, value: number, limit: number): void {
  if (!Number.isFinite(value) || Math.abs(value) > limit) {
    throw new RangeError(`${parameterName} must be in [-${limit}, ${limit}], received ${value}`);
  }
}
