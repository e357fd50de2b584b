import {
  ceilToMinute,
  computeElapsedPercent,
  containsInstant,
  floorToMinute,
  intersectIntervals,
  roundToMinute,
} from './instant';

const INTERVAL = { start: 100, end: 200 };

describe('containsInstant', () => {
  it('includes the start', () => {
    expect(containsInstant(INTERVAL, 100)).toBe(true);
  });

  it('excludes the end', () => {
    expect(containsInstant(INTERVAL, 200)).toBe(false);
  });
});

describe('intersectIntervals', () => {
  it('returns the overlap', () => {
    expect(intersectIntervals(INTERVAL, { start: 150, end: 300 })).toEqual({
      start: 150,
      end: 200,
    });
  });

  it('returns null for adjacent intervals', () => {
    expect(intersectIntervals(INTERVAL, { start: 200, end: 300 })).toBeNull();
  });
});

describe('computeElapsedPercent', () => {
  it.each([
    [50, 0],
    [125, 25],
    [250, 100],
  ])('maps instant %d to %d percent', (instant, expectedPercent) => {
    expect(computeElapsedPercent(INTERVAL, instant)).toBe(expectedPercent);
  });
});

describe('rounding to minutes', () => {
  it('floors an instant before 1970 to the earlier minute', () => {
    expect(floorToMinute(-1)).toBe(-60_000);
  });

  it('rounds 30 seconds up', () => {
    expect(roundToMinute(90_000)).toBe(120_000);
  });

  it('ceils one millisecond to the next minute', () => {
    expect(ceilToMinute(60_001)).toBe(120_000);
  });
});
