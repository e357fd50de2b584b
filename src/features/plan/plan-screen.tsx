import { useAtom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TabHeader } from '../../components/tab-header';
import { t } from '../../i18n/i18n';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme';
import { EmptyPlan } from './empty-plan';
import { EventList } from './event-list';
import { EVENT_FILTERS, eventFilterAtom, hasEventsAtom } from './event-list-state';

const FILTER_OPTIONS = EVENT_FILTERS.map((value) => ({ value, label: t(`plan.filters.${value}`) }));

export function PlanScreen(): ReactElement {
  const hasEvents = useAtomValue(hasEventsAtom);
  const [filter, setFilter] = useAtom(eventFilterAtom);
  const header = <TabHeader title={t('navigation.tabs.Plan')} />;

  if (!hasEvents) {
    return (
      <Screen safeEdges={['top']} header={header}>
        <EmptyPlan filter="all" />
      </Screen>
    );
  }
  return (
    <Screen safeEdges={['top']} header={header} isScrollable={false}>
      <SegmentedControl
        label={t('plan.filterLabel')}
        options={FILTER_OPTIONS}
        value={filter}
        onChange={setFilter}
        style={styles.filter}
      />
      <EventList key={filter} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
});
