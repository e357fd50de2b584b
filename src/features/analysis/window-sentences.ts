import type { Category } from '../../domain/timing/category';
import { countMoonFactors } from '../../domain/timing/moon-factors';
import type { ScoreFactor } from '../../domain/timing/score';
import type { TimingWindow } from '../../domain/timing/windows';
import type { windowSentences } from '../../i18n/en/window-sentences';
import { t } from '../../i18n/i18n';
import { getHoraName } from '../../i18n/names';

type Clause = keyof typeof windowSentences.clauses;

/** Returns one sentence per window. Each avoids the opening and the clause of those before it. */
export function describeWindows(windows: TimingWindow[], category: Category): string[] {
  const usedClauses = new Set<Clause>();
  return windows.map((window, index) => {
    const clause =
      listClauses(window).find((candidate) => !usedClauses.has(candidate)) ?? window.choghadiya;
    usedClauses.add(clause);

    const repeatCount = windows
      .slice(0, index)
      .filter(({ horaLord }) => horaLord === window.horaLord).length;
    return t('analysis.windowSentences.sentence', {
      opening: getOpening(window, category, repeatCount),
      clause: t(`analysis.windowSentences.clauses.${clause}`),
    });
  });
}

/** repeatCount is the number of earlier windows that have the same hora lord. */
function getOpening({ horaLord }: TimingWindow, category: Category, repeatCount: number): string {
  if (repeatCount === 0) {
    return t(`analysis.windowSentences.openings.${category}.${horaLord}`);
  }
  return t(`analysis.windowSentences.${repeatCount === 1 ? 'secondOpening' : 'thirdOpening'}`, {
    hora: getHoraName(horaLord),
    category: t(`astrology.categories.${category}`).toLowerCase(),
  });
}

/** Returns the clauses that apply to window, in order of priority. */
function listClauses(window: TimingWindow): Clause[] {
  const hasBadMoonFactor = countMoonFactors(window.moonFactors, 'bad') > 0;
  const hasGoodMoonFactor = countMoonFactors(window.moonFactors, 'good') > 0;
  const clauses: (Clause | false)[] = [
    hasBadMoonFactor && 'badMoon',
    window.choghadiya,
    getFactorPoints(window, 'dashaLord') > 0 && 'dashaLordSame',
    hasGoodMoonFactor && !hasBadMoonFactor && 'goodMoon',
    getFactorPoints(window, 'dayLord') > 0 && 'dayLord',
    getFactorPoints(window, 'dashaLord') < 0 && 'dashaLordEnemy',
  ];
  return clauses.filter((clause) => clause !== false);
}

function getFactorPoints({ factors }: TimingWindow, kind: ScoreFactor['kind']): number {
  return factors.find((factor) => factor.kind === kind)?.points ?? 0;
}
