import { normalizeDegrees, normalizeSignedDegrees } from './angle';

describe('normalizeDegrees', () => {
  it.each([
    [0.1, 0.1],
    [360, 0],
    [725, 5],
    [-30, 330],
    [-360, 0],
    [-1e-15, 0],
  ])('maps %d to %d', (degrees, expectedDegrees) => {
    expect(normalizeDegrees(degrees)).toBe(expectedDegrees);
  });
});

describe('normalizeSignedDegrees', () => {
  it.each([
    [10, 10],
    [350, -10],
    [-350, 10],
    [180, -180],
  ])('maps %d to %d', (degrees, expectedDegrees) => {
    expect(normalizeSignedDegrees(degrees)).toBe(expectedDegrees);
  });
});
