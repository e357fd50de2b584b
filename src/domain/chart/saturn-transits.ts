import { getItem } from '../array';
import type { Instant, Interval } from '../time/instant';
import saturnIngresses from './saturn-ingresses.generated.json';

/** Saturn's entry into sign, in direct or retrograde motion. */
export interface SaturnIngress {
  /** The first whole second in sign. */
  instant: Instant;
  sign: number;
}

interface SaturnTransit extends Interval {
  sign: number;
}

/** Written by scripts/generate-saturn-ingresses.ts, because the search is too slow for a screen. */
const INGRESSES: readonly SaturnIngress[] = saturnIngresses;

/** The intervals between consecutive ingresses, in time order. */
export const SATURN_TRANSITS: readonly SaturnTransit[] = INGRESSES.slice(0, -1).map(
  (ingress, index) => ({
    sign: ingress.sign,
    start: ingress.instant,
    end: getItem(INGRESSES, index + 1).instant,
  }),
);

/** The interval that SATURN_TRANSITS covers. */
export const TABULATED_INTERVAL: Interval = {
  start: getItem(INGRESSES, 0).instant,
  end: getItem(INGRESSES, INGRESSES.length - 1).instant,
};
