import type { Instant } from '../../src/domain/time/instant';
import type { Clock } from '../../src/services';

interface FakeClock extends Clock {
  setCurrentInstant(instant: Instant): void;
  setTimeZone(timeZone: string): void;
}

/** Returns a 12-hour clock that reads startInstant now and advances with Date.now(). */
export function createFakeClock(startInstant: Instant, initialTimeZone: string): FakeClock {
  let offsetMs = startInstant - Date.now();
  let currentTimeZone = initialTimeZone;
  return {
    getCurrentInstant: () => Date.now() + offsetMs,
    getTimeZone: () => currentTimeZone,
    uses24HourClock: () => false,
    setCurrentInstant(instant) {
      offsetMs = instant - Date.now();
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}
