import { createRange } from '../array';
import { MS_PER_DAY } from '../time/instant';
import { computeSadeSati, listSadeSatiCycles } from './sade-sati';

// The expected dates are UTC dates of test/fixtures/saturn-ingresses.json.
const SCORPIO = 8;
const SAGITTARIUS = 9;
const SIGNS = createRange(12).map((index) => index + 1);

function formatDate(instant) {
  return new Date(instant).toISOString().slice(0, 10);
}

describe('computeSadeSati', () => {
  it.each([
    ['rising', '2015-01-01'],
    ['peak', '2018-01-01'],
    ['setting', '2021-01-01'],
  ])('is in the %s phase on %s', (phase, date) => {
    const state = computeSadeSati(SAGITTARIUS, Date.parse(date));

    expect(state).toMatchObject({ status: 'active', isActive: true, phase });
  });

  it('bounds the cycle by the first ingress and the final egress', () => {
    const { start, end } = computeSadeSati(SAGITTARIUS, Date.parse('2015-01-01'));

    expect([start, end].map(formatDate)).toEqual(['2014-11-02', '2023-01-17']);
  });

  it('returns to the previous phase when Saturn re-enters its sign', () => {
    expect(computeSadeSati(SAGITTARIUS, Date.parse('2017-08-01')).phase).toBe('rising');
  });

  describe('in a first transit of only 9.5 days', () => {
    const state = computeSadeSati(SCORPIO, Date.parse('2041-02-01'));

    it('is in the rising phase', () => {
      expect(state.phase).toBe('rising');
    });

    it('starts the cycle at the ingress of that transit', () => {
      expect(formatDate(state.start)).toBe('2041-01-27');
    });
  });

  it.each([
    ['active', -1],
    ['inactive', 0],
  ])('is %s at %i ms from the final egress', (expectedStatus, offsetMs) => {
    const { end } = computeSadeSati(SAGITTARIUS, Date.parse('2015-01-01'));

    expect(computeSadeSati(SAGITTARIUS, end + offsetMs).status).toBe(expectedStatus);
  });

  describe('in a retrograde gap', () => {
    const state = computeSadeSati(SAGITTARIUS, Date.parse('2022-06-01'));

    it('is paused', () => {
      expect(state).toMatchObject({ status: 'paused', isActive: false, phase: null });
    });

    it('resumes at the next ingress', () => {
      expect(formatDate(state.resumeInstant)).toBe('2022-07-12');
    });

    it('counts the gap in elapsedPercent', () => {
      expect(state.elapsedPercent).toBeCloseTo(92.3, 1);
    });
  });

  describe('between cycles', () => {
    const state = computeSadeSati(SAGITTARIUS, Date.parse('2027-01-01'));

    it('has no phase or progress', () => {
      expect(state).toMatchObject({ isActive: false, phase: null, elapsedPercent: null });
    });

    it('returns the boundaries of the adjacent cycles', () => {
      expect(formatDate(state.previousEnd)).toBe('2023-01-17');
      expect(formatDate(state.nextStart)).toBe('2043-12-11');
    });
  });

  it.each(['1900-01-01', '2150-12-31'])('has both adjacent cycles for any sign on %s', (date) => {
    const states = SIGNS.map((sign) => computeSadeSati(sign, Date.parse(date)));

    expect(states.flatMap((state) => [state.previousEnd, state.nextStart])).not.toContain(null);
  });

  it('has no nextStart after the end of the ingress table', () => {
    expect(computeSadeSati(SAGITTARIUS, Date.parse('2300-01-01')).nextStart).toBeNull();
  });
});

describe('listSadeSatiCycles', () => {
  it('returns the overlapping cycles without clipping them', () => {
    const interval = { start: Date.parse('1990-05-14'), end: Date.parse('2075-01-01') };

    const cycles = listSadeSatiCycles(SAGITTARIUS, interval);

    expect(cycles.map(({ start }) => formatDate(start))).toEqual([
      '1984-12-21',
      '2014-11-02',
      '2043-12-11',
      '2073-02-05',
    ]);
  });

  it('lists each retrograde re-entry as a transit', () => {
    const interval = { start: Date.parse('2015-01-01'), end: Date.parse('2016-01-01') };

    const [{ transits }] = listSadeSatiCycles(SAGITTARIUS, interval);

    expect(transits.map(({ phase }) => phase)).toEqual([
      'rising',
      'peak',
      'rising',
      'peak',
      'setting',
      'setting',
    ]);
  });

  it('omits cycles that the ingress table truncates', () => {
    const interval = { start: Date.parse('1800-01-01'), end: Date.parse('2300-01-01') };

    const cycles = SIGNS.flatMap((sign) => listSadeSatiCycles(sign, interval));

    const durationsYears = cycles.map(({ start, end }) => (end - start) / (365.25 * MS_PER_DAY));
    expect(Math.min(...durationsYears)).toBeGreaterThan(6);
  });
});
