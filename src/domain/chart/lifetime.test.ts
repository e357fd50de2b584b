import { MS_PER_DAY } from '../time/instant';
import { computeAge, computeDashaLength, getLifetime } from './lifetime';

describe('computeAge', () => {
  it('counts only completed years', () => {
    expect(computeAge(Date.parse('1990-05-14'), Date.parse('2027-05-01'))).toBe(36);
  });
});

describe('getLifetime', () => {
  it('ends 100 years after birth', () => {
    const { end } = getLifetime(Date.parse('1990-05-14'), Date.parse('2027-01-14'));

    expect(end).toBe(Date.parse('2090-05-14'));
  });

  it('includes the current time at an age above 100', () => {
    const now = Date.parse('2027-01-14');

    expect(getLifetime(Date.parse('1900-01-01'), now).end).toBeGreaterThan(now);
  });
});

describe('computeDashaLength', () => {
  it.each([
    ['Mars–Mars', (7 * 7) / 120, { years: 0, months: 4, days: 27 }],
    ['Venus–Sun', (20 * 6) / 120, { years: 1, months: 0, days: 0 }],
    ['Rahu–Rahu', (18 * 18) / 120, { years: 2, months: 8, days: 12 }],
  ])('returns the traditional length of %s', (_name, yearCount, expectedLength) => {
    const interval = { start: 0, end: yearCount * 365.25 * MS_PER_DAY };

    expect(computeDashaLength(interval)).toEqual(expectedLength);
  });
});
