import { atom } from 'jotai';

import type { Settings } from '../../database/settings';
import type { NatalChart } from '../../domain/chart/natal-chart';
import { computeNavamsaChart } from '../../domain/chart/navamsa';
import { natalChartAtom } from '../../state/profile';
import { settingsAtom } from '../../state/settings';

export type ChartStyle = Settings['chartStyle'];
export type ChartDivision = 'birth' | 'navamsa';

export interface DivisionalChart extends NatalChart {
  division: ChartDivision;
}

export const chartStyleAtom = atom((get) => get(settingsAtom).chartStyle);

export const birthChartAtom = atom((get): DivisionalChart => ({
  ...get(natalChartAtom),
  division: 'birth',
}));

/** Null when the birth time is unknown. */
export const navamsaChartAtom = atom((get): DivisionalChart | null => {
  const chart = computeNavamsaChart(get(natalChartAtom));
  return chart && { ...chart, division: 'navamsa' };
});
