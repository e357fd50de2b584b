import { getDignity } from './dignity';

describe('getDignity', () => {
  describe.each([
    ['sun', 1, 7],
    ['moon', 2, 8],
    ['mars', 10, 4],
    ['mercury', 6, 12],
    ['jupiter', 4, 10],
    ['venus', 12, 6],
    ['saturn', 7, 1],
    ['rahu', 2, 8],
    ['ketu', 8, 2],
  ] as const)('of %s', (planet, exaltationSign, debilitationSign) => {
    it(`is exalted in sign ${exaltationSign}`, () => {
      expect(getDignity(planet, exaltationSign)).toBe('exalted');
    });

    it(`is debilitated in sign ${debilitationSign}`, () => {
      expect(getDignity(planet, debilitationSign)).toBe('debilitated');
    });
  });

  it.each([
    [3, 'own'],
    [5, 'friendly'],
    [1, 'neutral'],
    [4, 'enemy'],
  ])('rates Mercury in sign %d as %s, by the lord of the sign', (sign, expectedDignity) => {
    expect(getDignity('mercury', sign)).toBe(expectedDignity);
  });
});
