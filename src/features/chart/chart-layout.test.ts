import { LONDON } from '../../../test/support/cities';
import { computeNatalChart } from '../../domain/chart/natal-chart';
import { listVertices, NORTH_CELLS, SOUTH_CELLS, toChartPoint } from './cell-geometry';
import { layOutChart } from './chart-layout';
import { getArrangement, LABEL_SIZES } from './label-arrangements';

const LONDON_BIRTH = { date: '1932-02-27', time: '02:30', city: LONDON, utcOffsetSeconds: null };
const LONDON_SIGNS = {
  sun: 11,
  moon: 7,
  mars: 11,
  mercury: 11,
  jupiter: 4,
  venus: 12,
  saturn: 10,
  rahu: 12,
  ketu: 6,
};
const ALL_CELLS = [...NORTH_CELLS, ...SOUTH_CELLS];

function listLabelBoxes(cell, labelCount) {
  const { format, offsets } = getArrangement(cell.shape, labelCount);
  const { width, height } = LABEL_SIZES[format];
  return offsets
    .map((offset) => toChartPoint(cell, offset))
    .map(({ x, y }) => ({
      left: x - width / 2,
      right: x + width / 2,
      top: y - height / 2,
      bottom: y + height / 2,
    }));
}

/** vertices are those of a convex polygon, in clockwise order. */
function containsPoint(vertices, x, y) {
  return vertices.every((from, index) => {
    const to = vertices[(index + 1) % vertices.length];
    return (to.x - from.x) * (y - from.y) >= (to.y - from.y) * (x - from.x);
  });
}

function containsBox(cell, { left, right, top, bottom }) {
  return [left, right].every((x) =>
    [top, bottom].every((y) => containsPoint(listVertices(cell), x, y)),
  );
}

function hasOverlap(boxes) {
  return boxes.some((first, index) =>
    boxes
      .slice(index + 1)
      .some(
        (second) =>
          first.left < second.right &&
          second.left < first.right &&
          first.top < second.bottom &&
          second.top < first.bottom,
      ),
  );
}

describe('layOutChart', () => {
  const chart = computeNatalChart(LONDON_BIRTH);

  it.each(['north', 'south'] as const)('puts each planet in its sign in the %s style', (style) => {
    const cells = layOutChart(chart, style);

    const signs = cells.flatMap(({ sign, labels }) =>
      labels.map(({ placement }) => [placement.planet, sign]),
    );
    expect(Object.fromEntries(signs)).toEqual(LONDON_SIGNS);
  });

  it('puts the ascendant in the top diamond of the north style', () => {
    const firstHouse = layOutChart(chart, 'north').find(({ house }) => house === 1);

    expect(firstHouse).toMatchObject({ sign: 8, origin: { x: 180, y: 90 } });
  });

  it('puts Pisces in the top left square of the south style', () => {
    const pisces = layOutChart(chart, 'south').find(({ sign }) => sign === 12);

    expect(pisces?.origin).toEqual({ x: 45, y: 45 });
  });

  it('starts the north style at the Moon sign when the birth time is unknown', () => {
    const cells = layOutChart(computeNatalChart({ ...LONDON_BIRTH, time: null }), 'north');

    expect(cells[0]).toMatchObject({ sign: 7, house: null });
  });
});

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('%i labels in one cell', (labelCount) => {
  it('stay inside every cell', () => {
    const overflowingCells = ALL_CELLS.filter(
      (cell) => !listLabelBoxes(cell, labelCount).every((box) => containsBox(cell, box)),
    );

    expect(overflowingCells).toEqual([]);
  });

  it('do not overlap', () => {
    expect(ALL_CELLS.filter((cell) => hasOverlap(listLabelBoxes(cell, labelCount)))).toEqual([]);
  });
});
