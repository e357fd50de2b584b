import { buildRating } from '../../../test/support/builders';
import { selectEventSegment } from './event-segment';

const FIRST_HALF = { start: 0, end: 1_800_000 };
const SECOND_HALF = { start: 1_800_000, end: 3_600_000 };

function buildHalves(firstOverrides, secondOverrides) {
  return [
    buildRating({ ...FIRST_HALF, ...firstOverrides }),
    buildRating({ ...SECOND_HALF, ...secondOverrides }),
  ];
}

describe('selectEventSegment', () => {
  it('prefers the higher score', () => {
    const segments = buildHalves({ score: 35 }, { score: 65 });

    expect(selectEventSegment(segments, 0)).toMatchObject(SECOND_HALF);
  });

  it('avoids an inauspicious period whatever its score', () => {
    const segments = buildHalves({ score: 80, inauspiciousPeriod: 'rahuKaal' }, { score: 50 });

    expect(selectEventSegment(segments, 0)).toMatchObject(SECOND_HALF);
  });

  it('prefers the earlier of two equal segments', () => {
    expect(selectEventSegment(buildHalves({}, {}), 0)).toMatchObject(FIRST_HALF);
  });

  it('skips a better segment in its last minute', () => {
    const segments = buildHalves({ score: 80 }, { score: 35 });

    expect(selectEventSegment(segments, 1_740_000)).toMatchObject(SECOND_HALF);
  });

  it('returns null when every segment has ended', () => {
    expect(selectEventSegment(buildHalves({}, {}), 3_600_000)).toBeNull();
  });
});
