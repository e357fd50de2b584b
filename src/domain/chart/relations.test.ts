import { getRelation } from './relations';

describe('getRelation', () => {
  it.each([
    ['moon', 'mercury', 'friend'],
    ['mercury', 'moon', 'enemy'],
    ['moon', 'saturn', 'neutral'],
    ['saturn', 'moon', 'enemy'],
    ['rahu', 'mars', 'enemy'],
    ['ketu', 'mars', 'friend'],
    ['sun', 'sun', 'neutral'],
  ] as const)('returns the relation of %s to %s as %s', (planet, otherPlanet, expectedRelation) => {
    expect(getRelation(planet, otherPlanet)).toBe(expectedRelation);
  });
});
