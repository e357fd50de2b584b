import { createRange } from '../../domain/array';
import { MINIMUM_WINDOW_MINUTES } from '../../domain/timing/candidates';
import { getChandrabala, getTarabala } from '../../domain/timing/moon-factors';
import { formatOrdinal, joinAlternatives } from '../../i18n/format';
import { t } from '../../i18n/i18n';

const TARAS = createRange(9).map((index) => index + 1);
const HOUSES = createRange(12).map((index) => index + 1);

/** The notes of the method screen, with the figures that the domain defines. */
export const CONVENTIONS = t('method.conventions', {
  returnObjects: true,
  minimumWindowMinutes: MINIMUM_WINDOW_MINUTES,
  badTaras: formatOrdinals(TARAS.filter((tara) => getTarabala(tara, 1).quality === 'bad')),
  badHouses: formatOrdinals(HOUSES.filter((house) => getChandrabala(house, 1).quality === 'bad')),
});

/** Returns '3rd, 5th or 7th'. values must have at least two items. */
function formatOrdinals(values: number[]): string {
  const ordinals = values.map(formatOrdinal);
  return joinAlternatives([ordinals.slice(0, -1).join(', '), ...ordinals.slice(-1)]);
}
