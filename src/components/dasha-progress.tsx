import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import type { DashaPeriod } from '../domain/chart/dasha';
import { computeElapsedPercent, type Instant } from '../domain/time/instant';
import { t } from '../i18n/i18n';
import type { TimeFormatter } from '../i18n/time-formatter';
import { hasBirthTimeAtom, natalChartAtom } from '../state/profile';
import { Column } from '../ui/layout';
import { ProgressBar } from '../ui/progress-bar';
import { formatDashaRange } from './format-period';
import { ProgressCaption } from './progress-caption';

interface DashaProgressProps {
  label: string;
  period: DashaPeriod;
  instant: Instant;
  formatter: TimeFormatter;
}

/** The dates of period, and the percentage of it that has elapsed at instant. */
export function DashaProgress({
  label,
  period,
  instant,
  formatter,
}: DashaProgressProps): ReactElement {
  const { birthInstant } = useAtomValue(natalChartAtom);
  const hasBirthTime = useAtomValue(hasBirthTimeAtom);
  const percent = Math.floor(computeElapsedPercent(period, instant));
  const percentKey = hasBirthTime ? 'chapters.percent' : 'chapters.approximate.percent';
  const startText = period.start < birthInstant ? t('chapters.beforeBirth') : undefined;
  return (
    <Column gap="xs">
      <ProgressBar label={label} percent={percent} color={period.lord} />
      <ProgressCaption
        rangeText={formatDashaRange({ ...period, startText }, hasBirthTime, formatter)}
        percentText={t(percentKey, { percent })}
      />
    </Column>
  );
}
