import { TROMSO } from '../../../test/support/cities';
import { buildQuery } from '../../../test/support/window-query';
import { listScoredSegments, scoreInstant } from './timing-context';

const CONTEXT = buildQuery().context;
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
