import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { ProgressCaption } from '../../components/progress-caption';
import {
  SADE_SATI_PHASES,
  type SadeSatiCycle,
  type SadeSatiPhase,
} from '../../domain/chart/sade-sati';
import { listCycleIntervals } from '../../domain/chart/sade-sati-intervals';
import { computeElapsedPercent, type Instant } from '../../domain/time/instant';
import { t } from '../../i18n/i18n';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { type Theme, useTheme } from '../../ui/theme';
import { coarseInstantAtom } from './chapters-state';
import { type BarSegment, IntervalBar } from './interval-bar';
import { usePeriodFormatter } from './period-formatter';

/** Returns a segment for each transit and gap of cycle, solid before now and tinted after it. */
function listSegments(cycle: SadeSatiCycle, now: Instant, { colors }: Theme): BarSegment[] {
  return listCycleIntervals(cycle)
    .flatMap(({ phase, start, end }) => {
      const color = phase === null ? colors.chartStroke : colors.saturn;
      return [
        { start, end: Math.min(end, now), color },
        { start: Math.max(start, now), end, color: `${color}38` },
      ];
    })
    .filter(({ start, end }) => start < end);
}

interface SadeSatiProgressProps {
  cycle: SadeSatiCycle;
  /** null while the cycle is paused. */
  currentPhase: SadeSatiPhase | null;
}

export function SadeSatiProgress({ cycle, currentPhase }: SadeSatiProgressProps): ReactElement {
  const theme = useTheme();
  const { formatDateRange } = usePeriodFormatter();
  const now = useAtomValue(coarseInstantAtom);
  const percent = Math.floor(computeElapsedPercent(cycle, now));

  return (
    <Column gap="xs">
      <Column
        accessible
        role="progressbar"
        aria-label={t('sadeSati.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="xs"
      >
        <Row isJustified isWrapping>
          {SADE_SATI_PHASES.map((phase) => (
            <Text
              key={phase}
              variant={phase === currentPhase ? 'captionStrong' : 'caption'}
              color={phase === currentPhase ? 'saturn' : 'textSecondary'}
            >
              {t(`sadeSati.phases.${phase}.name`)}
            </Text>
          ))}
        </Row>
        <IntervalBar segments={listSegments(cycle, now, theme)} height={14} radius={4} />
      </Column>
      <ProgressCaption
        rangeText={formatDateRange(cycle)}
        percentText={t('chapters.percent', { percent })}
      />
    </Column>
  );
}
