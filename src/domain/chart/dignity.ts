import type { Planet } from '../astronomy/planet';
import { getRelation } from './relations';
import { getHouse, getSignLord } from './zodiac';

export type Dignity = 'exalted' | 'debilitated' | 'own' | 'friendly' | 'neutral' | 'enemy';

/** Schools differ on the signs of Rahu and Ketu. */
const EXALTATION_SIGNS: Record<Planet, number> = {
  sun: 1,
  moon: 2,
  mars: 10,
  mercury: 6,
  jupiter: 4,
  venus: 12,
  saturn: 7,
  rahu: 2,
  ketu: 8,
};
const OPPOSITE_HOUSE = 7;

/** Returns the whole-sign dignity of planet. Exaltation takes precedence over ownership. */
export function getDignity(planet: Planet, sign: number): Dignity {
  const exaltationSign = EXALTATION_SIGNS[planet];
  if (sign === exaltationSign) {
    return 'exalted';
  }
  if (getHouse(sign, exaltationSign) === OPPOSITE_HOUSE) {
    return 'debilitated';
  }
  const signLord = getSignLord(sign);
  if (signLord === planet) {
    return 'own';
  }
  const relation = getRelation(planet, signLord);
  return relation === 'friend' ? 'friendly' : relation;
}
