// Tabulates Saturn's sidereal sign changes. Run it again after any change to the ephemeris.
import { writeFileSync } from 'node:fs';

import { computeSiderealLongitude } from '../src/domain/astronomy/ephemeris';
import type { SaturnIngress } from '../src/domain/chart/saturn-transits';
import { getSign } from '../src/domain/chart/zodiac';
import { type Instant, MS_PER_DAY, MS_PER_SECOND } from '../src/domain/time/instant';

const OUTPUT_PATH = 'src/domain/chart/saturn-ingresses.generated.json';

/** Covers the Sade Sati before a birth in 1900, and those of the 120 years after one in 2100. */
const SEARCH_INTERVAL = { start: Date.UTC(1860, 0, 1), end: Date.UTC(2241, 0, 1) };

/** Must be shorter than Saturn's shortest transit of a sign. */
const STEP_MS = MS_PER_DAY;

function computeSaturnSign(instant: Instant): number {
  return getSign(computeSiderealLongitude('saturn', instant));
}

/** Returns the only ingress in (start, end], by bisection to one second. */
function findIngress(start: Instant, end: Instant): SaturnIngress {
  const sign = computeSaturnSign(end);
  let lowerSeconds = start / MS_PER_SECOND;
  let upperSeconds = end / MS_PER_SECOND;
  while (upperSeconds - lowerSeconds > 1) {
    const middleSeconds = Math.floor((lowerSeconds + upperSeconds) / 2);
    if (computeSaturnSign(middleSeconds * MS_PER_SECOND) === sign) {
      upperSeconds = middleSeconds;
    } else {
      lowerSeconds = middleSeconds;
    }
  }
  return { instant: upperSeconds * MS_PER_SECOND, sign };
}

const ingresses: SaturnIngress[] = [];
for (let start = SEARCH_INTERVAL.start; start < SEARCH_INTERVAL.end; start += STEP_MS) {
  const end = start + STEP_MS;
  if (computeSaturnSign(start) !== computeSaturnSign(end)) {
    ingresses.push(findIngress(start, end));
  }
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(ingresses)}\n`);
console.log(`Wrote ${ingresses.length} ingresses to ${OUTPUT_PATH}`);
