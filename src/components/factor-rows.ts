import { getItem } from '../domain/array';
import type { MoonFactors } from '../domain/timing/moon-factors';
import type { Quality } from '../domain/timing/quality';
import type { ScoredSegment, ScoreFactor, Signal } from '../domain/timing/score';
import { formatOrdinal, formatPoints } from '../i18n/format';
import { t } from '../i18n/i18n';
import { getPlanetName, getTaraName } from '../i18n/names';
import type { TextColor } from '../ui/theme';

export const QUALITY_TONES: Record<Quality, Signal> = {
  good: 'supportive',
  neutral: 'neutral',
  bad: 'care',
};

export interface FactorRow {
  label: string;
  value: string;
  color: TextColor;
}

function describeFactor(factor: ScoreFactor, segment: ScoredSegment): string {
  switch (factor.kind) {
    case 'base':
      return t('factors.base');
    case 'category':
      return t(factor.points > 0 ? 'factors.categorySuits' : 'factors.categoryAdverse', {
        planet: getPlanetName(segment.horaLord),
        category: t(`astrology.categories.${factor.category}`).toLowerCase(),
      });
    case 'choghadiya':
      return t('factors.choghadiya', { name: t(`astrology.choghadiyas.${segment.choghadiya}`) });
    case 'dashaLord':
      return t(factor.points > 0 ? 'factors.dashaLordSame' : 'factors.dashaLordEnemy', {
        planet: getPlanetName(factor.dashaLord),
      });
    case 'dayLord':
      return segment.dayLord === segment.horaLord
        ? t('factors.dayLordOwnHora')
        : t('factors.dayLordFriendly', { planet: getPlanetName(segment.dayLord) });
  }
}

export function listScoreRows(segment: ScoredSegment): FactorRow[] {
  return segment.factors.map((factor) => {
    const label = describeFactor(factor, segment);
    if (factor.kind === 'base') {
      return { label, value: String(factor.points), color: 'text' };
    }
    return {
      label,
      value: formatPoints(factor.points),
      color: factor.points > 0 ? 'supportive' : 'care',
    };
  });
}

function createQualityRow(label: string, quality: Quality): FactorRow {
  return { label, value: t(`factors.qualities.${quality}`), color: QUALITY_TONES[quality] };
}

export function getTarabalaLabel(tara: number): string {
  const meaning = getItem(t('factors.taraMeanings', { returnObjects: true }), tara - 1);
  return t('factors.tarabala', { meaning, name: getTaraName(tara) });
}

export function getChandrabalaLabel(house: number): string {
  return t('factors.chandrabala', { house: formatOrdinal(house) });
}

/** Moon factors carry a quality instead of points. */
export function listMoonRows({ tarabala, chandrabala }: MoonFactors): FactorRow[] {
  return [
    tarabala && createQualityRow(getTarabalaLabel(tarabala.tara), tarabala.quality),
    chandrabala && createQualityRow(getChandrabalaLabel(chandrabala.house), chandrabala.quality),
  ].filter((row) => row !== null);
}
