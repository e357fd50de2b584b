import { parseLatitude, parseLongitude } from './coordinate-text';

describe('parseLatitude', () => {
  it.each([
    ['18.52', 18.52],
    ['18,52', 18.52],
    [' +18.52 ', 18.52],
    ['18.', 18],
    ['-.5', -0.5],
    ['−33.9', -33.9],
    ['- 33.9', -33.9],
    ['18.52° N', 18.52],
    ['33.9s', -33.9],
    ['S 33.9', -33.9],
    ['33.9 south', -33.9],
    ['-33.9 S', -33.9],
    ['18:31:12', 18.52],
    ['18º31’12”N', 18.52],
    ["18° 31' 12'' N", 18.52],
    ['18° 31.2′', 18.52],
    ['-0 30', -0.5],
    ['90', 90],
  ])('parses %j as %d', (text, expectedDegrees) => {
    expect(parseLatitude(text)).toBeCloseTo(expectedDegrees, 9);
  });

  it('returns positive zero for the equator in either hemisphere', () => {
    expect(parseLatitude('0 S')).toBe(0);
  });

  it.each([
    ['empty text', ''],
    ['a sign alone', '-'],
    ['a hemisphere alone', 'N'],
    ['a word', 'Pune'],
    ['a value above 90', '90.01'],
    ['a hemisphere of longitude', '18.52 E'],
    ['a sign that contradicts the hemisphere', '-18.52 N'],
    ['two hemispheres', 'N 18.52 S'],
    ['60 minutes', '18 60'],
    ['60 seconds', '18 31 60'],
    ['seconds without minutes', '18°31″'],
    ['minutes after fractional degrees', '18.5 31'],
    ['a space after the decimal comma', '18, 52'],
    ['two decimal points', '18.31.12'],
    ['a pair of coordinates', '18.52, 73.86'],
  ])('rejects %s', (_description, text) => {
    expect(parseLatitude(text)).toBeNull();
  });
});

describe('parseLongitude', () => {
  it.each([
    ['73°51′E', 73.85],
    ['73E51', 73.85],
    ['73 51 20 W', -73.855556],
    ['122.4 West', -122.4],
    ['-180', -180],
  ])('parses %j as %d', (text, expectedDegrees) => {
    expect(parseLongitude(text)).toBeCloseTo(expectedDegrees, 6);
  });

  it.each([
    ['a value above 180', '180 00 01'],
    ['a hemisphere of latitude', '73.85 N'],
  ])('rejects %s', (_description, text) => {
    expect(parseLongitude(text)).toBeNull();
  });
});
