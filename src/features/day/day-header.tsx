import { useNavigation } from '@react-navigation/native';
import { useAtom, useAtomValue } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { HeaderActions } from '../../components/tab-header';
import type { CivilDate } from '../../domain/time/civil-date';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { DAY_VIEWS, dayViewAtom } from '../../state/day-view';
import { todayAtom } from '../../state/location';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { LARGE_FONT_SCALE, Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { currentDateAtom } from './current-date';
import { WeekStrip } from './week-strip';

/** The window width that the header needs with labelled buttons, at the default font size. */
const LABELLED_HEADER_WIDTH = 320;
const MAXIMUM_LABEL_SCALE = 1.2;
const VIEW_OPTIONS = DAY_VIEWS.map((value) => ({ value, label: t(`day.views.${value}`) }));

interface DayHeaderProps {
  date: CivilDate;
  onSelectDate(date: CivilDate): void;
}

export function DayHeader({ date, onSelectDate }: DayHeaderProps): ReactElement {
  const [view, setView] = useAtom(dayViewAtom);
  const currentDate = useAtomValue(currentDateAtom);
  const today = useAtomValue(todayAtom);
  return (
    <Column gap="sm" style={styles.header}>
      <Row isJustified isWrapping>
        <Row gap="md">
          <Text role="heading" variant="title">
            {t('navigation.tabs.Day')}
          </Text>
          {date !== currentDate && <TodayButton onPress={() => onSelectDate(currentDate)} />}
        </Row>
        <HeaderActions />
      </Row>
      <WeekStrip selectedDate={date} today={today} onSelect={onSelectDate} />
      <Row gap="sm">
        <SegmentedControl
          label={t('day.viewLabel')}
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
          style={styles.views}
        />
        <PlannerButton date={date} />
      </Row>
      {date === currentDate && date < today && (
        <Text variant="caption" color="accent" isCentered maxFontSizeMultiplier={LARGE_FONT_SCALE}>
          {t('now.beforeSunrise', { weekday: formatCivilDate(date, 'weekdayName') })}
        </Text>
      )}
    </Column>
  );
}

/** Returns whether the header has room for the labels of its buttons beside their icons. */
function useShowsLabels(): boolean {
  const { fontScale, width } = useWindowDimensions();
  return width >= LABELLED_HEADER_WIDTH * Math.min(fontScale, MAXIMUM_LABEL_SCALE);
}

function TodayButton({ onPress }: { onPress(): void }): ReactElement {
  const showsLabel = useShowsLabels();
  return (
    <Touchable aria-label={t('day.backToToday')} hasHaptic onPress={onPress} style={styles.button}>
      <Icon source={Undo2} size={showsLabel ? 15 : 22} color="accent" />
      {showsLabel && (
        <Text variant="labelStrong" color="accent" maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
          {t('common.today')}
        </Text>
      )}
    </Touchable>
  );
}

function PlannerButton({ date }: { date: CivilDate }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const showsLabel = useShowsLabels();
  const month = formatCivilDate(date, 'monthAndYearShort');
  return (
    <Touchable
      aria-label={t('day.openPlanner', { month })}
      onPress={() => navigation.navigate('MonthPlanner', { date })}
      style={[styles.button, styles.planner, { backgroundColor: colors.neutralBackground }]}
    >
      <Icon source={CalendarDays} size={17} />
      {showsLabel && (
        <Text variant="label" maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
          {month}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: 6 },
  views: { flex: 1 },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  planner: { paddingHorizontal: 10, borderRadius: RADIUS.input },
});
