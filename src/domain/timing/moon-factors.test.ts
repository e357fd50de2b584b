import { roundToMinute } from '../time/instant';
import { computeMoonFactors, findChandrashtama, rateMoonFactors } from './moon-factors';

// The Moon is in nakshatra 26 and in Pisces, which it leaves at 2027-01-15T18:21Z.
const INSTANT = Date.parse('2027-01-14T04:30Z');
const PISCES_EGRESS = Date.parse('2027-01-15T18:21Z');
const LEO = 5;
const VIRGO = 6;

function buildNatal(overrides) {
  return { mahadashas: [], moonNakshatra: null, moonSign: null, ...overrides };
}

describe('computeMoonFactors', () => {
  it.each([
    [26, 1, 'neutral'],
    [25, 2, 'good'],
    [24, 3, 'bad'],
    [23, 4, 'good'],
    [13, 5, 'bad'],
    [12, 6, 'good'],
    [2, 7, 'bad'],
    [1, 8, 'good'],
    [27, 9, 'good'],
  ])('counts from natal nakshatra %i to tara %i, which is %s', (moonNakshatra, tara, quality) => {
    const { tarabala } = computeMoonFactors(INSTANT, buildNatal({ moonNakshatra }));

    expect(tarabala).toEqual({ tara, quality });
  });

  it.each([
    [12, 1, 'good'],
    [11, 2, 'neutral'],
    [10, 3, 'good'],
    [9, 4, 'bad'],
    [8, 5, 'neutral'],
    [7, 6, 'good'],
    [6, 7, 'good'],
    [5, 8, 'bad'],
    [4, 9, 'neutral'],
    [3, 10, 'good'],
    [2, 11, 'good'],
    [1, 12, 'bad'],
  ])('counts from natal sign %i to house %i, which is %s', (moonSign, house, quality) => {
    const { chandrabala } = computeMoonFactors(INSTANT, buildNatal({ moonSign }));

    expect(chandrabala).toEqual({ house, quality });
  });

  it('omits the factors whose natal values are unknown', () => {
    expect(computeMoonFactors(INSTANT, buildNatal())).toEqual({
      tarabala: null,
      chandrabala: null,
    });
  });
});

describe('rateMoonFactors', () => {
  const goodTara = { tara: 2, quality: 'good' };
  const badTara = { tara: 3, quality: 'bad' };

  it.each([
    ['a good and a neutral factor', 'supportive', goodTara, { house: 2, quality: 'neutral' }],
    ['a good and a bad factor', 'neutral', goodTara, { house: 4, quality: 'bad' }],
    ['a bad and a neutral factor', 'care', badTara, { house: 2, quality: 'neutral' }],
    ['Chandrashtama with a good tara', 'care', goodTara, { house: 8, quality: 'bad' }],
    ['a good chandrabala alone', 'supportive', null, { house: 1, quality: 'good' }],
    ['two omitted factors', null, null, null],
  ])('rates %s as %s', (_, expectedSignal, tarabala, chandrabala) => {
    expect(rateMoonFactors({ tarabala, chandrabala })).toBe(expectedSignal);
  });
});

describe('findChandrashtama', () => {
  const piscesInterval = { start: INSTANT, end: INSTANT + 3_600_000 };
  const ariesInterval = { start: Date.parse('2027-01-17'), end: Date.parse('2027-01-17T01:00Z') };

  it('returns an end that follows the interval', () => {
    const { end } = findChandrashtama(piscesInterval, buildNatal({ moonSign: LEO }));

    expect(roundToMinute(end)).toBe(PISCES_EGRESS);
  });

  it('returns a start that precedes the interval', () => {
    const { start } = findChandrashtama(ariesInterval, buildNatal({ moonSign: VIRGO }));

    expect(roundToMinute(start)).toBe(PISCES_EGRESS);
  });

  it('returns null when the transit ended before the interval', () => {
    expect(findChandrashtama(ariesInterval, buildNatal({ moonSign: LEO }))).toBeNull();
  });

  it('returns null when the transit starts after the interval', () => {
    expect(findChandrashtama(piscesInterval, buildNatal({ moonSign: VIRGO }))).toBeNull();
  });

  it('returns null when the natal Moon sign is unknown', () => {
    expect(findChandrashtama(piscesInterval, buildNatal())).toBeNull();
  });
});
