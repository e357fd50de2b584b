import { useAtom } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeaderActions } from '../../components/tab-header';
import { addDays, type CivilDate, listWeekDates } from '../../domain/time/civil-date';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { DAY_VIEWS, dayViewAtom } from '../../state/day-view';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { PlannerButton, TodayButton } from './date-buttons';
import { useWeekMargin } from './use-week-margin';
import { WeekStrip } from './week-strip';

const VIEW_OPTIONS = DAY_VIEWS.map((value) => ({ value, label: t(`day.views.${value}`) }));
const COMPACT_DAY_OFFSETS = [-2, -1, 0, 1, 2];

interface DayControlsProps {
  date: CivilDate;
  /** The date of the current Vedic day. */
  currentDate: CivilDate;
  onSelectDate(date: CivilDate): void;
  onOpenPlanner(): void;
}

export function DayControls({
  date,
  currentDate,
  onSelectDate,
  onOpenPlanner,
}: DayControlsProps): ReactElement {
  const marginHorizontal = useWeekMargin();
  return (
    <Column gap="sm" style={styles.controls}>
      <Row isJustified isWrapping>
        <Row gap="md">
          <Text role="heading" variant="title">
            {t('navigation.tabs.Day')}
          </Text>
          {date !== currentDate && <TodayButton onPress={() => onSelectDate(currentDate)} />}
        </Row>
        <HeaderActions />
      </Row>
      <View style={{ marginHorizontal }}>
        <WeekStrip dates={listWeekDates(date)} selectedDate={date} onSelect={onSelectDate} />
      </View>
      <Row gap="sm">
        <ViewControl />
        <PlannerButton date={date} onPress={onOpenPlanner} />
      </Row>
    </Column>
  );
}

/** The same controls in two rows, without the title and with five dates instead of seven. */
export function CompactDayControls({
  date,
  currentDate,
  onSelectDate,
  onOpenPlanner,
}: DayControlsProps): ReactElement {
  const marginHorizontal = useWeekMargin();
  const dates = COMPACT_DAY_OFFSETS.map((dayOffset) => addDays(date, dayOffset));
  return (
    <Column gap="sm" style={styles.compactControls}>
      <Row isWrapping gap="sm">
        <ViewControl />
        <HeaderActions />
      </Row>
      <Row style={{ marginHorizontal }}>
        <IconButton
          icon={Undo2}
          label={t('day.backToToday')}
          isDisabled={date === currentDate}
          onPress={() => onSelectDate(currentDate)}
        />
        <Column isFlexible>
          <WeekStrip dates={dates} selectedDate={date} onSelect={onSelectDate} />
        </Column>
        <IconButton
          icon={CalendarDays}
          label={t('day.openPlanner', { month: formatCivilDate(date, 'monthAndYearShort') })}
          onPress={onOpenPlanner}
        />
      </Row>
    </Column>
  );
}

function ViewControl(): ReactElement {
  const [view, setView] = useAtom(dayViewAtom);
  return (
    <SegmentedControl
      label={t('day.viewLabel')}
      options={VIEW_OPTIONS}
      value={view}
      onChange={setView}
      style={styles.viewControl}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACING.sm, paddingBottom: 6 },
  compactControls: { paddingTop: 2, paddingBottom: 6 },
  viewControl: { flexGrow: 1, flexShrink: 1 },
});
