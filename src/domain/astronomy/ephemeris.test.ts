import positions from '../../../test/fixtures/positions.json';
import { normalizeSignedDegrees } from './angle';
import { computeSiderealLongitude, isRetrograde } from './ephemeris';
import { PLANETS } from './planet';

/** The planets whose light the Sun's gravity deflects, which the ephemeris does not model. */
const DEFLECTED_PLANETS = ['mercury', 'venus', 'mars', 'jupiter', 'saturn'];

const SAMPLES = positions.cases.flatMap(({ instant, grahas }) =>
  PLANETS.map((planet) => ({
    ...grahas[planet],
    planet,
    instant: Date.parse(instant),
    isNearSun:
      DEFLECTED_PLANETS.includes(planet) &&
      Math.abs(normalizeSignedDegrees(grahas[planet].longitude - grahas.sun.longitude)) < 1,
  })),
);

function computeErrorArcseconds({ planet, instant, longitude }) {
  return (
    Math.abs(normalizeSignedDegrees(computeSiderealLongitude(planet, instant) - longitude)) * 3600
  );
}

describe('computeSiderealLongitude', () => {
  it.each(PLANETS)('is within 1.5 arcseconds of Swiss Ephemeris for %s', (planet) => {
    const samples = SAMPLES.filter((sample) => sample.planet === planet && !sample.isNearSun);

    const errorsArcseconds = samples.map(computeErrorArcseconds);

    expect(errorsArcseconds).not.toHaveLength(0);
    expect(Math.max(...errorsArcseconds)).toBeLessThanOrEqual(1.5);
  });

  it('is within 3 arcseconds for a planet within 1 degree of the Sun', () => {
    const samples = SAMPLES.filter((sample) => sample.isNearSun);

    const errorsArcseconds = samples.map(computeErrorArcseconds);

    expect(errorsArcseconds).not.toHaveLength(0);
    expect(Math.max(...errorsArcseconds)).toBeLessThanOrEqual(3);
  });

  it('returns degrees in [0, 360)', () => {
    const longitudes = SAMPLES.map(({ planet, instant }) =>
      computeSiderealLongitude(planet, instant),
    );

    expect(Math.min(...longitudes)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...longitudes)).toBeLessThan(360);
  });

  it.each([NaN, Infinity, Date.UTC(1799, 11, 31), Date.UTC(2300, 0, 1)])(
    'rejects the instant %d',
    (instant) => {
      expect(() => computeSiderealLongitude('moon', instant)).toThrow(
        new RangeError(
          `instant must be epoch milliseconds in the years 1800 to 2299, received ${instant}`,
        ),
      );
    },
  );
});

describe('isRetrograde', () => {
  it.each(PLANETS)('matches the sign of the Swiss Ephemeris speed for %s', (planet) => {
    const samples = SAMPLES.filter((sample) => sample.planet === planet);

    const retrogradeFlags = samples.map(({ instant }) => isRetrograde(planet, instant));

    expect(retrogradeFlags).toEqual(samples.map(({ speed }) => speed < 0));
  });
});
