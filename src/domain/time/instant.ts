/** Milliseconds since 1970-01-01T00:00:00Z. */
export type Instant = number;

/** The half-open interval [start, end). */
export interface Interval {
  start: Instant;
  end: Instant;
}

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export function containsInstant(interval: Interval, instant: Instant): boolean {
  return interval.start <= instant && instant < interval.end;
}

/** Returns the intersection of first and second, or null when it is empty. */
export function intersectIntervals(first: Interval, second: Interval): Interval | null {
  const start = Math.max(first.start, second.start);
  const end = Math.min(first.end, second.end);
  return start < end ? { start, end } : null;
}

/** Returns the part of interval that precedes instant, in percent, clamped to [0, 100]. */
export function computeElapsedPercent(interval: Interval, instant: Instant): number {
  const fraction = (instant - interval.start) / (interval.end - interval.start);
  return 100 * Math.min(1, Math.max(0, fraction));
}

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function roundToMinute(instant: Instant): Instant {
  return Math.round(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
}

export function ceilToMinute(instant: Instant): Instant {
  return Math.ceil(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
}
