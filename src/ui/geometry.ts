export interface Point {
  x: number;
  y: number;
}

/** Returns the point at radius from center. angleDegrees runs clockwise from the positive x axis. */
export function getPointOnCircle(center: Point, radius: number, angleDegrees: number): Point {
  const angle = (angleDegrees * Math.PI) / 180;
  return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
}
