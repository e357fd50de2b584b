import { getItem } from '../../domain/array';
import type { NatalChart, Placement } from '../../domain/chart/natal-chart';
import { getSignOfHouse, listPlacementsInSign } from '../../domain/chart/placements';
import { getHouse } from '../../domain/chart/zodiac';
import type { Point } from '../../ui/geometry';
import { type CellGeometry, NORTH_CELLS, SOUTH_CELLS, toChartPoint } from './cell-geometry';
import type { ChartStyle } from './chart-state';
import { getArrangement, type LabelFormat } from './label-arrangements';

export interface LabelLayout {
  placement: Placement;
  format: LabelFormat;
  center: Point;
}

export interface ChartCell extends CellGeometry {
  sign: number;
  /** null when the birth time is unknown. */
  house: number | null;
  labels: LabelLayout[];
}

function layOutCell(geometry: CellGeometry, sign: number, chart: NatalChart): ChartCell {
  const placements = listPlacementsInSign(chart, sign);
  const { format, offsets } = getArrangement(geometry.shape, placements.length);
  return {
    ...geometry,
    sign,
    house: chart.ascendant && getHouse(sign, chart.ascendant.sign),
    labels: placements.map((placement, index) => ({
      placement,
      format,
      center: toChartPoint(geometry, getItem(offsets, index)),
    })),
  };
}

/** Returns the 12 cells. Without an ascendant, the North Indian style starts at the Moon sign. */
export function layOutChart(chart: NatalChart, chartStyle: ChartStyle): ChartCell[] {
  if (chartStyle === 'south') {
    return SOUTH_CELLS.map((geometry, index) => layOutCell(geometry, index + 1, chart));
  }
  const firstSign = (chart.ascendant ?? chart.placements.moon).sign;
  return NORTH_CELLS.map((geometry, index) =>
    layOutCell(geometry, getSignOfHouse(index + 1, firstSign), chart),
  );
}
