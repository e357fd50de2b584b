import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { CivilDate } from '../../domain/time/civil-date';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { todayAtom } from '../../state/location';
import { LARGE_FONT_SCALE, Text } from '../../ui/text';
import { currentDateAtom } from './current-date';
import { CompactDayControls, DayControls } from './day-controls';

/** Below this window height, three rows of controls leave room for fewer than five horas. */
const COMPACT_WINDOW_HEIGHT = 630;

interface DayHeaderProps {
  date: CivilDate;
  onSelectDate(date: CivilDate): void;
}

export function DayHeader({ date, onSelectDate }: DayHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const currentDate = useAtomValue(currentDateAtom);
  const today = useAtomValue(todayAtom);
  const Controls = height < COMPACT_WINDOW_HEIGHT ? CompactDayControls : DayControls;
  return (
    <>
      <Controls
        date={date}
        currentDate={currentDate}
        onSelectDate={onSelectDate}
        onOpenPlanner={() => navigation.navigate('MonthPlanner', { date })}
      />
      {date === currentDate && date < today && (
        <Text
          variant="caption"
          color="accent"
          isCentered
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={styles.note}
        >
          {t('now.beforeSunrise', { weekday: formatCivilDate(date, 'weekdayName') })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: 2 },
});
