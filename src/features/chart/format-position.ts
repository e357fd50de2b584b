import type { Ascendant, Placement } from '../../domain/chart/natal-chart';
import { getDegreesInSign } from '../../domain/chart/zodiac';
import { getSignName } from '../../i18n/names';
import type { ChartDivision } from './chart-state';

/** Returns '29°'. Truncates, because rounding could give 30°, which is in the next sign. */
export function formatWholeDegrees(longitude: number): string {
  return `${Math.floor(getDegreesInSign(longitude))}°`;
}

/** Returns 'Aries 29°05′', or 'Aries' in the navamsa, which has no degrees. */
export function formatPosition(
  { sign, longitude }: Ascendant | Placement,
  division: ChartDivision,
): string {
  if (division === 'navamsa') {
    return getSignName(sign);
  }
  const arcminutes = String(Math.floor((longitude % 1) * 60)).padStart(2, '0');
  return `${getSignName(sign)} ${formatWholeDegrees(longitude)}${arcminutes}′`;
}
