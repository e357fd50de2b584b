import positions from '../../../test/fixtures/positions.json';
import { createRange } from '../array';
import { computeDeltaTSeconds, toJulianDay } from './time-scales';

describe('computeDeltaTSeconds', () => {
  it('is within 1.5 seconds of Swiss Ephemeris', () => {
    const errorsSeconds = positions.cases.map(({ instant, deltaTSeconds }) =>
      Math.abs(computeDeltaTSeconds(Date.parse(instant)) - deltaTSeconds),
    );

    expect(Math.max(...errorsSeconds)).toBeLessThanOrEqual(1.5);
  });

  it('changes by less than 0.5 seconds in every month from 1900 to 2100', () => {
    const changesSeconds = createRange(201 * 12).map((monthIndex) =>
      Math.abs(
        computeDeltaTSeconds(Date.UTC(1900, monthIndex + 1)) -
          computeDeltaTSeconds(Date.UTC(1900, monthIndex)),
      ),
    );

    expect(Math.max(...changesSeconds)).toBeLessThan(0.5);
  });
});

describe('toJulianDay', () => {
  it('returns 2451545 at noon on 2000-01-01', () => {
    expect(toJulianDay(Date.parse('2000-01-01T12:00:00Z'))).toBe(2_451_545);
  });
});
