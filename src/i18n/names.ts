import { getItem } from '../domain/array';
import type { Planet } from '../domain/astronomy/planet';
import { t } from './i18n';

const SIGN_NAMES = t('astrology.signs', { returnObjects: true });
const NAKSHATRA_NAMES = t('astrology.nakshatras', { returnObjects: true });
const TARA_NAMES = t('astrology.taras', { returnObjects: true });

export function getPlanetName(planet: Planet): string {
  return t(`astrology.planets.${planet}`);
}

/** Returns 'Jupiter hour'. */
export function getHoraName(lord: Planet): string {
  return t('horas.hourName', { planet: getPlanetName(lord) });
}

/** sign is in [1, 12]. */
export function getSignName(sign: number): string {
  return getItem(SIGN_NAMES, sign - 1);
}

/** nakshatra is in [1, 27]. */
export function getNakshatraName(nakshatra: number): string {
  return getItem(NAKSHATRA_NAMES, nakshatra - 1);
}

/** tara is in [1, 9]. */
export function getTaraName(tara: number): string {
  return getItem(TARA_NAMES, tara - 1);
}
