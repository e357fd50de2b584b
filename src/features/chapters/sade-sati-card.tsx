import { useAtomValue } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SadeSatiStatusCard } from '../../components/sade-sati-status-card';
import { getPhaseOrStatus, type SadeSatiState } from '../../domain/chart/sade-sati';
import { t } from '../../i18n/i18n';
import { getSignName } from '../../i18n/names';
import { useTimeFormatter } from '../../state/time-formatter';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import {
  alternativeSadeSatiAtom,
  birthInstantAtom,
  currentSadeSatiCycleAtom,
  sadeSatiAtom,
} from './chapters-state';
import { usePeriodFormatter } from './period-formatter';
import { SadeSatiProgress } from './sade-sati-progress';

function useSummary(state: SadeSatiState): string {
  const { formatDate } = useTimeFormatter();
  const birthInstant = useAtomValue(birthInstantAtom);
  if (state.status === 'active') {
    return t(`sadeSati.phases.${state.phase}.summary`);
  }
  if (state.status === 'paused') {
    return t('sadeSati.paused', { date: formatDate(state.resumeInstant, 'long') });
  }
  const { previousEnd, nextStart } = state;
  const hasPreviousCycle = previousEnd !== null && previousEnd > birthInstant;
  const nextStartKey = hasPreviousCycle ? 'sadeSati.nextStart' : 'sadeSati.firstStart';
  const sentences = [
    hasPreviousCycle &&
      t('sadeSati.previousEnd', { date: formatDate(previousEnd, 'monthAndYear') }),
    nextStart !== null && t(nextStartKey, { date: formatDate(nextStart, 'monthAndYear') }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The current state. With onPress, the whole card is a button. */
export function SadeSatiCard({ onPress }: { onPress?(): void }): ReactElement {
  const state = useAtomValue(sadeSatiAtom);
  const cycle = useAtomValue(currentSadeSatiCycleAtom);
  const { formatDateRange } = usePeriodFormatter();
  const summary = useSummary(state);
  const status = t(`sadeSati.statuses.${state.status}`);
  const phaseTitle = state.phase && t(`sadeSati.phases.${state.phase}.title`);
  const alternatives = useAtomValue(alternativeSadeSatiAtom).map((alternative) =>
    t(`sadeSati.alternatives.${getPhaseOrStatus(alternative.state)}`, {
      sign: getSignName(alternative.moonSign),
    }),
  );

  const card = (
    <SadeSatiStatusCard status={state.status} subtitle={phaseTitle} alternatives={alternatives}>
      {cycle && <SadeSatiProgress cycle={cycle} currentPhase={state.phase} />}
      <Row gap="sm">
        <Text color="textSecondary" style={styles.summary}>
          {summary}
        </Text>
        {onPress && <Icon source={ChevronRight} color="accent" />}
      </Row>
    </SadeSatiStatusCard>
  );
  if (!onPress) {
    return card;
  }
  const progress =
    state.elapsedPercent !== null &&
    t('chapters.percent', { percent: Math.floor(state.elapsedPercent) });
  const labelParts = [
    t('sadeSati.title'),
    status,
    phaseTitle,
    progress,
    cycle && formatDateRange(cycle),
    summary,
    ...alternatives,
  ];
  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
