import positions from '../../../test/fixtures/positions.json';
import { computeAyanamsa } from './ayanamsa';

describe('computeAyanamsa', () => {
  it('is within 0.01 arcseconds of Swiss Ephemeris', () => {
    const errorsArcseconds = positions.cases.map(
      ({ instant, ayanamsa }) => Math.abs(computeAyanamsa(Date.parse(instant)) - ayanamsa) * 3600,
    );

    expect(Math.max(...errorsArcseconds)).toBeLessThanOrEqual(0.01);
  });

  it('rejects an instant that is NaN', () => {
    expect(() => computeAyanamsa(NaN)).toThrow(RangeError);
  });
});
