import positions from '../../../test/fixtures/positions.json';
import { normalizeSignedDegrees } from './angle';
import { computeAscendant } from './ascendant';

const INSTANT = Date.parse('1990-05-14T01:00:00Z');
const NON_POLAR_CASES = positions.cases.filter(({ latitude }) => Math.abs(latitude) < 66);

describe('computeAscendant', () => {
  it.each([
    {
      scope: 'below 66 degrees of latitude before 2050',
      cases: NON_POLAR_CASES.filter(({ instant }) => instant < '2050'),
      toleranceArcseconds: 2,
    },
    {
      scope: 'below 66 degrees of latitude from 2050',
      cases: NON_POLAR_CASES.filter(({ instant }) => instant >= '2050'),
      toleranceArcseconds: 30,
    },
    {
      scope: 'beyond 66 degrees of latitude',
      cases: positions.cases.filter(({ latitude }) => Math.abs(latitude) >= 66),
      toleranceArcseconds: 300,
    },
  ])(
    'is within $toleranceArcseconds arcseconds of Swiss Ephemeris $scope',
    ({ cases, toleranceArcseconds }) => {
      const errorsArcseconds = cases.map((expected) => {
        const ascendant = computeAscendant(Date.parse(expected.instant), expected);
        return Math.abs(normalizeSignedDegrees(ascendant - expected.ascendant)) * 3600;
      });

      expect(errorsArcseconds).not.toHaveLength(0);
      expect(Math.max(...errorsArcseconds)).toBeLessThanOrEqual(toleranceArcseconds);
    },
  );

  it.each([90, -90])('returns degrees in [0, 360) at latitude %d', (latitude) => {
    const ascendant = computeAscendant(INSTANT, { latitude, longitude: 0 });

    expect(ascendant).toBeGreaterThanOrEqual(0);
    expect(ascendant).toBeLessThan(360);
  });

  it.each([
    [91, 0, 'latitude must be in [-90, 90], received 91'],
    [NaN, 0, 'latitude must be in [-90, 90], received NaN'],
    [0, -180.5, 'longitude must be in [-180, 180], received -180.5'],
  ])('rejects latitude %d with longitude %d', (latitude, longitude, expectedMessage) => {
    expect(() => computeAscendant(INSTANT, { latitude, longitude })).toThrow(
      new RangeError(expectedMessage),
    );
  });

  it('rejects an instant that is NaN', () => {
    expect(() => computeAscendant(NaN, { latitude: 0, longitude: 0 })).toThrow(RangeError);
  });
});
