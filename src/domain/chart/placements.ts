import { PLANETS } from '../astronomy/planet';
import type { NatalChart, Placement } from './natal-chart';
import { SIGN_COUNT } from './zodiac';

/** Returns the sign of the whole-sign house, counted from firstHouseSign. Inverts getHouse. */
export function getSignOfHouse(house: number, firstHouseSign: number): number {
  return ((firstHouseSign + house - 2) % SIGN_COUNT) + 1;
}

/** Returns the placements of chart that are in sign, in the order of PLANETS. */
export function listPlacementsInSign(chart: NatalChart, sign: number): Placement[] {
  return PLANETS.map((planet) => chart.placements[planet]).filter(
    (placement) => placement.sign === sign,
  );
}

/** The mean nodes are always retrograde, so charts leave them unmarked. */
export function isMarkedRetrograde({
  planet,
  isRetrograde,
}: Pick<Placement, 'planet' | 'isRetrograde'>): boolean {
  return isRetrograde && planet !== 'rahu' && planet !== 'ketu';
}
