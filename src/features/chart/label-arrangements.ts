// All lengths are in the units of the chart's view box.
import type { Point } from '../../ui/geometry';

export type CellShape = 'diamond' | 'wideTriangle' | 'tallTriangle' | 'square';

/** stacked: glyph above name and degree. inline: all in a row. compact: glyph and degree. */
export type LabelFormat = 'stacked' | 'inline' | 'compact';

export const LABEL_SIZES: Record<LabelFormat, { width: number; height: number }> = {
  stacked: { width: 50, height: 36 },
  inline: { width: 62, height: 16 },
  compact: { width: 32, height: 16 },
};

interface Arrangement {
  format: LabelFormat;
  /** The label centres relative to the origin of the cell. */
  offsets: Point[];
}

function createRow(y: number, xValues: number[]): Point[] {
  return xValues.map((x) => ({ x, y }));
}

function createColumn(x: number, yValues: number[]): Point[] {
  return yValues.map((y) => ({ x, y }));
}

function createArrangement(format: LabelFormat, ...lines: Point[][]): Arrangement {
  return { format, offsets: lines.flat() };
}

/**
 * In ascending capacity, up to 8 because Rahu and Ketu never share a sign. The origin of a diamond
 * or square is its centre. The origin of a triangle is the midpoint of its base, and its apex is at
 * positive y (wideTriangle) or positive x (tallTriangle).
 */
const ARRANGEMENTS: Record<CellShape, Arrangement[]> = {
  diamond: [
    createArrangement('stacked', createRow(0, [0])),
    createArrangement('stacked', createRow(0, [-28, 28])),
    createArrangement('stacked', createRow(-26, [0]), createRow(16, [-27, 27])),
    createArrangement('stacked', createRow(-21, [-25, 25]), createRow(19, [-25, 25])),
    createArrangement('inline', createColumn(0, [-38, -19, 0, 19, 38])),
    createArrangement('inline', createColumn(-32, [-18, 0, 18]), createColumn(32, [-18, 0, 18])),
    createArrangement(
      'inline',
      createRow(-37, [0]),
      createColumn(-32, [-18, 0, 18]),
      createColumn(32, [-18, 0, 18]),
      createRow(37, [0]),
    ),
  ],
  wideTriangle: [
    createArrangement('stacked', createRow(30, [0])),
    createArrangement('stacked', createRow(22, [-25, 25])),
    createArrangement('inline', createRow(13, [-33, 33]), createColumn(0, [31, 49])),
    createArrangement(
      'compact',
      createRow(14, [-40, 0, 40]),
      createRow(33, [-20, 20]),
      createRow(52, [0]),
    ),
    createArrangement(
      'compact',
      createRow(11, [-54, -18, 18, 54]),
      createRow(29, [-36, 0, 36]),
      createRow(47, [0]),
    ),
  ],
  tallTriangle: [
    createArrangement('stacked', createColumn(32, [0])),
    createArrangement('stacked', createColumn(27, [-20, 20])),
    createArrangement('inline', createColumn(34, [-17, 0, 17])),
    createArrangement('compact', createColumn(24, [-30, -10, 10, 30])),
    createArrangement('compact', createColumn(22, [-38, -19, 0, 19, 38])),
    createArrangement(
      'compact',
      createColumn(18, [-45, -27, -9, 9, 27, 45]),
      createColumn(50, [-14, 14]),
    ),
  ],
  square: [
    createArrangement('stacked', createColumn(0, [7])),
    createArrangement('inline', createColumn(0, [-4, 18])),
    createArrangement('inline', createColumn(0, [-12, 8, 28])),
    createArrangement('inline', createColumn(0, [-17, 0, 17, 34])),
    createArrangement('compact', createColumn(-20, [-12, 8, 28]), createColumn(20, [-12, 8, 28])),
    createArrangement(
      'compact',
      createColumn(-20, [-17, 0, 17, 34]),
      createColumn(20, [-17, 0, 17, 34]),
    ),
  ],
};

/** Returns the arrangement with the largest labels that fits labelCount labels into shape. */
export function getArrangement(shape: CellShape, labelCount: number): Arrangement {
  const arrangement = ARRANGEMENTS[shape].find(({ offsets }) => offsets.length >= labelCount);
  if (arrangement === undefined) {
    throw new RangeError(`labelCount must be at most 8, received ${labelCount}`);
  }
  return arrangement;
}
