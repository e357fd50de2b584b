import { mapPlanets } from '../astronomy/planet';
import { getDignity } from './dignity';
import type { NatalChart, Placement } from './natal-chart';
import { getHouse, getNavamsaSign } from './zodiac';

function toNavamsaPlacement(placement: Placement, ascendantSign: number): Placement {
  const sign = getNavamsaSign(placement.longitude);
  return {
    ...placement,
    sign,
    house: getHouse(sign, ascendantSign),
    dignity: getDignity(placement.planet, sign),
  };
}

/**
 * Returns chart with its navamsa (D9) signs, houses and dignities; longitudes and nakshatras stay
 * natal. Returns null when the birth time is unknown.
 */
export function computeNavamsaChart(chart: NatalChart): NatalChart | null {
  if (chart.ascendant === null) {
    return null;
  }
  const ascendant = { ...chart.ascendant, sign: getNavamsaSign(chart.ascendant.longitude) };
  const placements = mapPlanets((planet) =>
    toNavamsaPlacement(chart.placements[planet], ascendant.sign),
  );
  return { ...chart, ascendant, placements };
}
