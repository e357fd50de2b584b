import { computeElapsedPercent, type Instant } from '../../domain/time/instant';
import type { VedicDay } from '../../domain/timing/vedic-day';
import { getPointOnCircle, type Point } from '../../ui/geometry';

/** Lengths are in viewBox units. */
export const DIAL_SIZE = 284;
export const DIAL_VIEW_BOX = `0 0 ${DIAL_SIZE} ${DIAL_SIZE}`;
export const DIAL_CENTER = { x: DIAL_SIZE / 2, y: DIAL_SIZE / 2 };
export const DIAL_RADII = { outline: 139, ring: 128, glyphs: 109, face: 94 } as const;

const ARC_INSET_DEGREES = 0.6;

/** Returns degrees clockwise from the right: sunrise is at 180, and sunset at 360. */
function getDialAngle({ sunrise, sunset, nextSunrise }: VedicDay, instant: Instant): number {
  const dayPercent = computeElapsedPercent({ start: sunrise, end: sunset }, instant);
  const nightPercent = computeElapsedPercent({ start: sunset, end: nextSunrise }, instant);
  return 180 + (180 * (dayPercent + nightPercent)) / 100;
}

export function getDialPoint(day: VedicDay, instant: Instant, radius: number): Point {
  return getPointOnCircle(DIAL_CENTER, radius, getDialAngle(day, instant));
}

/** Returns the SVG path along the ring from start to end, inset to leave a gap at each side. */
export function createArcPath(day: VedicDay, start: Instant, end: Instant): string {
  const { ring } = DIAL_RADII;
  const startPoint = getPointOnCircle(
    DIAL_CENTER,
    ring,
    getDialAngle(day, start) + ARC_INSET_DEGREES,
  );
  const endPoint = getPointOnCircle(DIAL_CENTER, ring, getDialAngle(day, end) - ARC_INSET_DEGREES);
  return `M${startPoint.x} ${startPoint.y}A${ring} ${ring} 0 0 1 ${endPoint.x} ${endPoint.y}`;
}
