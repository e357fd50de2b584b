import type { HoraLord, Planet } from '../astronomy/planet';
import { findActiveDasha } from '../chart/dasha';
import type { NatalContext } from '../chart/natal-context';
import { getRelation } from '../chart/relations';
import { type Category, CATEGORY_PLANETS } from './category';
import { CHOGHADIYA_QUALITIES } from './choghadiya';
import type { Segment } from './segment';

export const SIGNALS = ['supportive', 'neutral', 'care'] as const;

export type Signal = (typeof SIGNALS)[number];

export type ScoreFactor = { points: number } & (
  | { kind: 'base' }
  | { kind: 'category'; category: Category }
  | { kind: 'choghadiya' }
  | { kind: 'dashaLord'; dashaLord: Planet }
  | { kind: 'dayLord' }
);

export interface ScoredSegment extends Segment {
  score: number;
  signal: Signal;
  /** The non-zero terms of score, starting with the base. */
  factors: ScoreFactor[];
}

/** The points of each kind of factor. Every sum lies in [5, 100], so no score needs clamping. */
export const SCORE_POINTS = {
  base: 50,
  category: { favorable: 20, adverse: -20 },
  choghadiya: { good: 15, neutral: 0, bad: -15 },
  dashaLord: { same: 10, enemy: -10 },
  dayLord: 5,
} as const;

/** The lowest supportive score and the highest care score. */
export const SIGNAL_THRESHOLDS = { supportive: 65, care: 35 } as const;

/** Scores segment for category, or for no particular activity when category is null. */
export function scoreSegment(
  segment: Segment,
  natal: NatalContext,
  category: Category | null,
): ScoredSegment {
  const factors = listFactors(segment, natal, category);
  const score = factors.reduce((sum, factor) => sum + factor.points, 0);
  return { ...segment, score, signal: getSignal(score), factors };
}

/** Returns whether segment is rated care or lies in an inauspicious period. */
export function hasCaution({ inauspiciousPeriod, signal }: ScoredSegment): boolean {
  return inauspiciousPeriod !== null || signal === 'care';
}

/** Returns whether segment is rated supportive and lies outside the inauspicious periods. */
export function isRecommendable({ inauspiciousPeriod, signal }: ScoredSegment): boolean {
  return inauspiciousPeriod === null && signal === 'supportive';
}

function listFactors(
  { start, horaLord, dayLord, choghadiya }: Segment,
  natal: NatalContext,
  category: Category | null,
): ScoreFactor[] {
  const dashaLord = findActiveDasha(natal.mahadashas, start).mahadasha.lord;
  const factors: ScoreFactor[] = [{ kind: 'base', points: SCORE_POINTS.base }];
  if (category !== null) {
    factors.push({ kind: 'category', category, points: getCategoryPoints(category, horaLord) });
  }
  factors.push(
    { kind: 'choghadiya', points: SCORE_POINTS.choghadiya[CHOGHADIYA_QUALITIES[choghadiya]] },
    { kind: 'dashaLord', dashaLord, points: getDashaLordPoints(dashaLord, horaLord) },
    { kind: 'dayLord', points: getDayLordPoints(dayLord, horaLord) },
  );
  return factors.filter((factor) => factor.points !== 0);
}

function getCategoryPoints(category: Category, horaLord: HoraLord): number {
  const { favorable, adverse } = CATEGORY_PLANETS[category];
  if (favorable.includes(horaLord)) {
    return SCORE_POINTS.category.favorable;
  }
  return adverse.includes(horaLord) ? SCORE_POINTS.category.adverse : 0;
}

function getDashaLordPoints(dashaLord: Planet, horaLord: HoraLord): number {
  if (dashaLord === horaLord) {
    return SCORE_POINTS.dashaLord.same;
  }
  return getRelation(dashaLord, horaLord) === 'enemy' ? SCORE_POINTS.dashaLord.enemy : 0;
}

function getDayLordPoints(dayLord: HoraLord, horaLord: HoraLord): number {
  const isFriendly = dayLord === horaLord || getRelation(dayLord, horaLord) === 'friend';
  return isFriendly ? SCORE_POINTS.dayLord : 0;
}

function getSignal(score: number): Signal {
  if (score >= SIGNAL_THRESHOLDS.supportive) {
    return 'supportive';
  }
  return score <= SIGNAL_THRESHOLDS.care ? 'care' : 'neutral';
}
