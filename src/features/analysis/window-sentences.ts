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

    const isLordRepeated = windows
      .slice(0, index)
      .some(({ horaLord }) => horaLord === window.horaLord);
    const opening = isLordRepeated
      ? t('analysis.windowSentences.repeatedOpening', {
          hora: getHoraName(window.horaLord),
          category: t(`astrology.categories.${category}`).toLowerCase(),
        })
      : t(`analysis.windowSentences.openings.${category}.${window.horaLord}`);
    return t('analysis.windowSentences.sentence', {
      opening,
      clause: t(`analysis.windowSentences.clauses.${clause}`),
    });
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
