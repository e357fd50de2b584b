import { computeSiderealLongitude } from '../astronomy/ephemeris';
import { computeTropicalSign } from './tropical-sign';

describe('computeTropicalSign around the equinox of 2024-03-20T03:06Z', () => {
  it.each([
    ['2024-03-20T03:05:30Z', 12],
    ['2024-03-20T03:07:30Z', 1],
  ])('maps the Sun at %s to sign %i', (time, expectedSign) => {
    const instant = Date.parse(time);

    expect(computeTropicalSign(computeSiderealLongitude('sun', instant), instant)).toBe(
      expectedSign,
    );
  });
});
