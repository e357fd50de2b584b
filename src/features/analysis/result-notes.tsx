import type { ReactElement } from 'react';

import { GlossaryLinks } from '../../components/glossary-term';
import type { SavedAnalysis } from '../../database/analyses';
import { getItem } from '../../domain/array';
import { CATEGORY_PLANETS } from '../../domain/timing/category';
import { INAUSPICIOUS_PERIOD_NAMES } from '../../domain/timing/inauspicious-period';
import type { TimingWindow } from '../../domain/timing/windows';
import { t } from '../../i18n/i18n';
import { getPlanetName } from '../../i18n/names';
import { useTimeFormatter } from '../../state/time-formatter';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

/** What the search excluded, why the order may differ from the scores, and the terms in use. */
export function ResultNotes({
  analysis: { category, hours, result },
}: {
  analysis: SavedAnalysis;
}): ReactElement {
  const { formatClockTime } = useTimeFormatter();
  const reasons = result.exclusions.map((exclusion) =>
    t(`analysis.result.exclusions.${exclusion}`, {
      start: formatClockTime(hours.start),
      end: formatClockTime(hours.end),
      planets: CATEGORY_PLANETS[category].adverse
        .map(getPlanetName)
        .join(t('analysis.result.planetSeparator')),
    }),
  );

  return (
    <Column gap="sm">
      <GlossaryLinks terms={['choghadiya', 'tarabala', 'chandrabala']} />
      {reasons.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('analysis.result.excluded', {
            reasons: reasons.join(t('analysis.result.exclusionSeparator')),
          })}
        </Text>
      )}
      {[result.windows, result.laterWindows].some(hasScoreInversion) && (
        <Text variant="caption" color="textSecondary">
          {t('analysis.result.moonOrder')}
        </Text>
      )}
      {result.exclusions.includes('inauspiciousPeriod') && (
        <GlossaryLinks terms={INAUSPICIOUS_PERIOD_NAMES} />
      )}
    </Column>
  );
}

function hasScoreInversion(windows: TimingWindow[]): boolean {
  return windows.some(({ score }, index) => index > 0 && score > getItem(windows, index - 1).score);
}
