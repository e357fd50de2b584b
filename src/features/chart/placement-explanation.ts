import { getItem } from '../../domain/array';
import type { Planet } from '../../domain/astronomy/planet';
import type { Placement } from '../../domain/chart/natal-chart';
import { isMarkedRetrograde } from '../../domain/chart/placements';
import { getSignLord } from '../../domain/chart/zodiac';
import { t } from '../../i18n/i18n';
import { getNakshatraName, getSignName } from '../../i18n/names';
import type { ChartDivision } from './chart-state';
import { formatPosition } from './format-position';

const SIGN_MANNERS = t('chart.placements.signManners', { returnObjects: true });
const HOUSES = t('chart.placements.houses', { returnObjects: true });
const NAKSHATRA_SYMBOLS = t('chart.placements.nakshatras', { returnObjects: true });

interface Paragraph {
  topic: string;
  title: string;
  text: string;
}

function explainSign(placement: Placement, division: ChartDivision): Paragraph {
  const manner = getItem(SIGN_MANNERS, placement.sign - 1);
  return {
    topic: t('chart.detail.sign'),
    title: formatPosition(placement, division),
    text: t(`chart.placements.planets.${placement.planet}.inSign`, { manner }),
  };
}

function explainHouse(planet: Planet, house: number): Paragraph {
  const { name, topics } = getItem(HOUSES, house - 1);
  return {
    topic: t('chart.house', { house }),
    title: name,
    text: t(`chart.placements.planets.${planet}.inHouse`, { topics }),
  };
}

function explainDignity({ dignity, sign }: Placement): Paragraph {
  return {
    topic: t('chart.detail.dignity'),
    title: t(`chart.placements.dignities.${dignity}.name`),
    text: t(`chart.placements.dignities.${dignity}.description`, {
      sign: getSignName(sign),
      lord: t(`chart.placements.signLords.${getSignLord(sign)}`),
    }),
  };
}

function explainNakshatra({ nakshatra, pada }: Placement): Paragraph {
  return {
    topic: t('glossary.terms.nakshatra.name'),
    title: t('chart.detail.nakshatraWithPada', { nakshatra: getNakshatraName(nakshatra), pada }),
    text: getItem(NAKSHATRA_SYMBOLS, nakshatra - 1),
  };
}

const RETROGRADE_PARAGRAPH: Paragraph = {
  topic: t('chart.detail.motion'),
  title: t('chart.retrograde'),
  text: t('chart.placements.retrograde'),
};

export function explainPlacement(placement: Placement, division: ChartDivision): Paragraph[] {
  return [
    explainSign(placement, division),
    placement.house !== null && explainHouse(placement.planet, placement.house),
    explainDignity(placement),
    division === 'birth' && explainNakshatra(placement),
    isMarkedRetrograde(placement) && RETROGRADE_PARAGRAPH,
  ].filter((paragraph) => paragraph !== false);
}
