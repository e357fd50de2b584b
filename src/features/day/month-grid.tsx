import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItem } from '../../domain/array';
import { type CivilDate, getWeekday, listWeekDates } from '../../domain/time/civil-date';
import { formatCivilDate } from '../../i18n/format';
import { todayAtom } from '../../state/location';
import { LARGE_FONT_SCALE, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { MonthCell } from './month-cell';
import type { PlannerDay } from './month-plan';
import { useWeekMargin } from './use-week-margin';

const MONDAY = 1;

interface MonthGridProps {
  days: PlannerDay[];
  selectedDate: CivilDate;
  onSelect(date: CivilDate): void;
}

export function MonthGrid({ days, selectedDate, onSelect }: MonthGridProps): ReactElement {
  const today = useAtomValue(todayAtom);
  const marginHorizontal = useWeekMargin();
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const weeks = days
    .filter(({ date }, index) => index === 0 || getWeekday(date) === MONDAY)
    .map(({ date }) => listWeekDates(date));

  function renderCell(date: CivilDate): ReactElement {
    const day = daysByDate.get(date);
    return day ? (
      <MonthCell
        key={date}
        day={day}
        isSelected={date === selectedDate}
        isToday={date === today}
        onSelect={onSelect}
      />
    ) : (
      <View key={date} style={styles.column} />
    );
  }

  return (
    <View style={{ marginHorizontal }}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {getItem(weeks, 0).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            style={styles.column}
          >
            {formatCivilDate(date, 'weekdayNameShort')}
          </Text>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: SPACING.xs },
  column: { flex: 1 },
});
