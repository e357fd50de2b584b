import { getItem } from '../domain/array';
import type { MoonPhase } from '../domain/timing/moon-phase';
import { getKaranaName, getPaksha, type Panchanga } from '../domain/timing/panchanga';
import { t } from './i18n';
import { getNakshatraName, getSignName } from './names';

const NUMBERED_TITHI_NAMES = t('almanac.tithis', { returnObjects: true });
const TITHI_NAMES = [
  ...NUMBERED_TITHI_NAMES,
  t('almanac.lastTithis.shukla'),
  ...NUMBERED_TITHI_NAMES,
  t('almanac.lastTithis.krishna'),
];
const YOGA_NAMES = t('almanac.yogas', { returnObjects: true });
const PHASES_BY_TITHI: Record<number, MoonPhase | undefined> = { 15: 'full', 30: 'new' };

/** Returns the name of a panchanga element, such as 'Krishna Navami'. ordinal is 1-based. */
export function getElementName(kind: keyof Panchanga, ordinal: number): string {
  switch (kind) {
    case 'tithi':
      return t(`almanac.pakshaTithis.${getPaksha(ordinal)}`, {
        tithi: getItem(TITHI_NAMES, ordinal - 1),
      });
    case 'nakshatra':
      return getNakshatraName(ordinal);
    case 'yoga':
      return getItem(YOGA_NAMES, ordinal - 1);
    case 'karana':
      return t(`almanac.karanas.${getKaranaName(ordinal)}`);
    case 'moonSign':
      return getSignName(ordinal);
  }
}

/** Returns 'Waxing Moon', 'Full Moon', 'Waning Moon' or 'New Moon'. tithi is in [1, 30]. */
export function getPhaseName(tithi: number): string {
  return t(`almanac.phases.${PHASES_BY_TITHI[tithi] ?? getPaksha(tithi)}`);
}
