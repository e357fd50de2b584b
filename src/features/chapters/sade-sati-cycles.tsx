import { useAtomValue } from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SadeSatiCycle } from '../../domain/chart/sade-sati';
import { listCycleIntervals, type SadeSatiInterval } from '../../domain/chart/sade-sati-intervals';
import { t } from '../../i18n/i18n';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
import { coarseInstantAtom, sadeSatiCyclesAtom } from './chapters-state';
import { ExpandableCard } from './expandable-card';
import { usePeriodFormatter } from './period-formatter';
import { PeriodRow } from './period-row';
import { PhaseIcon } from './phase-icon';

export function SadeSatiCycles(): ReactElement {
  const { formatAgeRange, formatDateRange } = usePeriodFormatter();
  const cycles = useAtomValue(sadeSatiCyclesAtom);
  const now = useAtomValue(coarseInstantAtom);
  const firstUnfinishedCycle = cycles.find((cycle) => now < cycle.end);

  function getTag(cycle: SadeSatiCycle): string | null {
    if (cycle !== firstUnfinishedCycle) {
      return null;
    }
    return cycle.start <= now ? t('chapters.now') : t('sadeSati.nextCycle');
  }

  return (
    <Section title={t('sadeSati.cyclesTitle')}>
      <Column gap="sm">
        {cycles.map((cycle) => (
          <ExpandableCard
            key={cycle.start}
            title={formatAgeRange(cycle)}
            detailLines={[formatDateRange(cycle)]}
            tag={getTag(cycle)}
            isInitiallyExpanded={cycle === firstUnfinishedCycle}
          >
            <View role="list">
              {listCycleIntervals(cycle).map((interval) => (
                <IntervalRow key={interval.start} interval={interval} />
              ))}
            </View>
          </ExpandableCard>
        ))}
      </Column>
    </Section>
  );
}

function IntervalRow({ interval }: { interval: SadeSatiInterval }): ReactElement {
  const { formatDateRange } = usePeriodFormatter();
  const { phase } = interval;
  return (
    <PeriodRow
      period={interval}
      title={phase ? t(`sadeSati.phases.${phase}.name`) : t('sadeSati.gap')}
      details={[formatDateRange(interval)]}
      leading={
        phase ? (
          <PhaseIcon phase={phase} size={20} />
        ) : (
          <Icon source={Pause} size={20} color="chartStroke" />
        )
      }
    />
  );
}
