import type { Point } from '../../ui/geometry';
import type { CellShape } from './label-arrangements';

/** The side of the chart's view box. Both styles lie on a 4 × 4 grid. */
export const CHART_SIZE = 360;
export const GRID_STEP = CHART_SIZE / 4;

/** The distance from the origin of a North Indian cell to its sign label. */
const SIGN_LABEL_DISTANCE = 75;

export interface CellGeometry {
  shape: CellShape;
  origin: Point;
  /** The unit vector from origin to the corner that holds the sign label. Zero for a square. */
  direction: Point;
}

const UP: Point = { x: 0, y: -1 };
const DOWN: Point = { x: 0, y: 1 };
const LEFT: Point = { x: -1, y: 0 };
const RIGHT: Point = { x: 1, y: 0 };

function createCell(
  shape: CellShape,
  gridX: number,
  gridY: number,
  direction: Point,
): CellGeometry {
  return { shape, origin: { x: gridX * GRID_STEP, y: gridY * GRID_STEP }, direction };
}

function createSquare(columnIndex: number, rowIndex: number): CellGeometry {
  return createCell('square', columnIndex + 0.5, rowIndex + 0.5, { x: 0, y: 0 });
}

/** Houses 1 to 12, anticlockwise from the top. */
export const NORTH_CELLS: readonly CellGeometry[] = [
  createCell('diamond', 2, 1, DOWN),
  createCell('wideTriangle', 1, 0, DOWN),
  createCell('tallTriangle', 0, 1, RIGHT),
  createCell('diamond', 1, 2, RIGHT),
  createCell('tallTriangle', 0, 3, RIGHT),
  createCell('wideTriangle', 1, 4, UP),
  createCell('diamond', 2, 3, UP),
  createCell('wideTriangle', 3, 4, UP),
  createCell('tallTriangle', 4, 3, LEFT),
  createCell('diamond', 3, 2, LEFT),
  createCell('tallTriangle', 4, 1, LEFT),
  createCell('wideTriangle', 3, 0, DOWN),
];

/** Aries to Pisces, clockwise. */
export const SOUTH_CELLS: readonly CellGeometry[] = [
  createSquare(1, 0),
  createSquare(2, 0),
  createSquare(3, 0),
  createSquare(3, 1),
  createSquare(3, 2),
  createSquare(3, 3),
  createSquare(2, 3),
  createSquare(1, 3),
  createSquare(0, 3),
  createSquare(0, 2),
  createSquare(0, 1),
  createSquare(0, 0),
];

const SQUARE_CORNERS: Point[] = [
  { x: -0.5, y: -0.5 },
  { x: 0.5, y: -0.5 },
  { x: 0.5, y: 0.5 },
  { x: -0.5, y: 0.5 },
];
const DIAMOND_CORNERS: Point[] = [UP, RIGHT, DOWN, LEFT];

function translatePoint(point: Point, vector: Point, scale: number): Point {
  return { x: point.x + vector.x * scale, y: point.y + vector.y * scale };
}

function isInsideChart({ x, y }: Point): boolean {
  return Math.min(x, y) >= 0 && Math.max(x, y) <= CHART_SIZE;
}

/** Returns the vertices in clockwise order. A triangle is a diamond cut by the chart's edge. */
export function listVertices({ shape, origin }: CellGeometry): Point[] {
  const corners = shape === 'square' ? SQUARE_CORNERS : DIAMOND_CORNERS;
  return corners.map((corner) => translatePoint(origin, corner, GRID_STEP)).filter(isInsideChart);
}

export function getSignLabelCenter({ origin, direction }: CellGeometry): Point {
  return translatePoint(origin, direction, SIGN_LABEL_DISTANCE);
}

/** Converts offset to chart coordinates, mirrored for a triangle that points left or up. */
export function toChartPoint({ shape, origin, direction }: CellGeometry, offset: Point): Point {
  const isMirroredX = shape === 'tallTriangle' && direction === LEFT;
  const isMirroredY = shape === 'wideTriangle' && direction === UP;
  return {
    x: origin.x + (isMirroredX ? -offset.x : offset.x),
    y: origin.y + (isMirroredY ? -offset.y : offset.y),
  };
}
