import type { Planet } from '../astronomy/planet';

export type Relation = 'friend' | 'neutral' | 'enemy';

/** Natural relations (naisargika maitri). Schools differ on the rows of Rahu and Ketu. */
const RELATIONS: Record<Planet, { friends: Planet[]; enemies: Planet[] }> = {
  sun: { friends: ['moon', 'mars', 'jupiter'], enemies: ['venus', 'saturn'] },
  moon: { friends: ['sun', 'mercury'], enemies: [] },
  mars: { friends: ['sun', 'moon', 'jupiter'], enemies: ['mercury'] },
  mercury: { friends: ['sun', 'venus'], enemies: ['moon'] },
  jupiter: { friends: ['sun', 'moon', 'mars'], enemies: ['mercury', 'venus'] },
  venus: { friends: ['mercury', 'saturn'], enemies: ['sun', 'moon'] },
  saturn: { friends: ['mercury', 'venus'], enemies: ['sun', 'moon', 'mars'] },
  rahu: { friends: ['mercury', 'venus', 'saturn'], enemies: ['sun', 'moon', 'mars'] },
  ketu: { friends: ['mars', 'mercury', 'venus', 'saturn'], enemies: ['sun', 'moon'] },
};

/** Returns the relation of planet to otherPlanet, which is not symmetric. */
export function getRelation(planet: Planet, otherPlanet: Planet): Relation {
  const { friends, enemies } = RELATIONS[planet];
  if (friends.includes(otherPlanet)) {
    return 'friend';
  }
  return enemies.includes(otherPlanet) ? 'enemy' : 'neutral';
}
