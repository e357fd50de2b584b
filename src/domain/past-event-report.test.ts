import { buildProfile } from '../../test/support/builders';
import { PUNE } from '../../test/support/cities';
import { computePastEventReport } from './past-event-report';

const { birth } = buildProfile();
/** The first case of test/fixtures/positions.json. */
const INSTANT = Date.parse('1990-05-14T01:00:00Z');

it('returns the sign of each graha, from the Sun to Ketu', () => {
  const { transits } = computePastEventReport(birth, INSTANT, PUNE);

  expect(transits.map(({ sign }) => sign)).toEqual([1, 9, 11, 1, 3, 12, 10, 10, 4]);
});

it('marks retrograde planets, but not the lunar nodes', () => {
  const { transits } = computePastEventReport(birth, INSTANT, PUNE);

  expect(transits.filter((transit) => transit.isTemporarilyRetrograde)).toMatchObject([
    { planet: 'mercury' },
    { planet: 'saturn' },
  ]);
});

it('has no alternatives when the birth time is known', () => {
  expect(computePastEventReport(birth, INSTANT, PUNE)).toMatchObject({
    isApproximate: false,
    alternativeMahadashaLords: [],
    alternativeSadeSatis: [],
  });
});
