import referenceIngresses from '../../../test/fixtures/saturn-ingresses.json';
import { computeSiderealLongitude } from '../astronomy/ephemeris';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/instant';
import ingresses from './saturn-ingresses.generated.json';
import { SATURN_TRANSITS } from './saturn-transits';
import { getSign } from './zodiac';

function computeSaturnSign(instant) {
  return getSign(computeSiderealLongitude('saturn', instant));
}

describe('the table of Saturn ingresses', () => {
  it('has the same sequence of signs as Swiss Ephemeris', () => {
    const expectedSigns = referenceIngresses.cases.map(({ toSign }) => toSign);

    expect(ingresses.map(({ sign }) => sign)).toEqual(expectedSigns);
  });

  it('agrees with Swiss Ephemeris within 15 minutes', () => {
    const errorsMs = referenceIngresses.cases.map((expected, index) =>
      Math.abs(ingresses[index].instant - Date.parse(expected.instant)),
    );

    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(15 * MS_PER_MINUTE);
  });

  // After a change to the ephemeris, run `npm run generate:saturn-ingresses`.
  it('agrees with computeSiderealLongitude at the first and last second of each transit', () => {
    const mismatchedTransits = SATURN_TRANSITS.filter(
      ({ sign, start, end }) =>
        computeSaturnSign(start) !== sign || computeSaturnSign(end - MS_PER_SECOND) !== sign,
    );

    expect(mismatchedTransits).toEqual([]);
  });
});
