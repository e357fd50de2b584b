import { DELHI, TROMSO } from '../../../test/support/cities';
import { computeMahadashas } from '../chart/dasha';
import { listScoredSegments, scoreInstant } from './timing-context';

const NATAL_IN_MOON_DASHA = { mahadashas: computeMahadashas(Date.parse('2020-01-01'), 41) };
const CONTEXT = { location: DELHI, natal: NATAL_IN_MOON_DASHA };
const INSTANT = Date.parse('2022-01-24T07:30+05:30');

describe('scoreInstant', () => {
  it('scores the segment that contains the instant', () => {
    const segment = scoreInstant(INSTANT, CONTEXT, 'rest');

    expect(segment).toMatchObject({ horaLord: 'moon', choghadiya: 'amrit', score: 100 });
  });

  it('returns null during a polar day', () => {
    const context = { ...CONTEXT, location: TROMSO };

    expect(scoreInstant(Date.parse('2025-06-21T12:00Z'), context, null)).toBeNull();
  });
});

describe('listScoredSegments', () => {
  it('returns each segment that the interval overlaps', () => {
    const interval = { start: INSTANT, end: Date.parse('2022-01-24T08:45+05:30') };

    const segments = listScoredSegments(interval, CONTEXT, null);

    expect(segments).toMatchObject([
      { horaLord: 'moon', choghadiya: 'amrit', score: 80 },
      { horaLord: 'saturn', choghadiya: 'amrit', score: 65 },
      { horaLord: 'saturn', choghadiya: 'kaal', score: 35, inauspiciousPeriod: 'rahuKaal' },
    ]);
  });
});
