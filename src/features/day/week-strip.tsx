import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addDays, type CivilDate, isSupportedDate } from '../../domain/time/civil-date';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { todayAtom } from '../../state/location';
import { Row } from '../../ui/layout';
import { LARGE_FONT_SCALE, Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { SwipeArea } from './swipe-area';
import { DAYS_PER_WEEK } from './use-week-margin';

interface WeekStripProps {
  dates: CivilDate[];
  selectedDate: CivilDate;
  onSelect(date: CivilDate): void;
}

export function WeekStrip({ dates, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { colors } = useTheme();
  const today = useAtomValue(todayAtom);
  return (
    <SwipeArea
      testId="week-swipe"
      onSwipe={(step) => onSelect(addDays(selectedDate, step * DAYS_PER_WEEK))}
    >
      <Row role="radiogroup" aria-label={t('day.week')} isJustified>
        {dates.map((date) => {
          const isSelected = date === selectedDate;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-label={formatCivilDate(date, 'weekdayLong')}
              aria-checked={isSelected}
              disabled={!isSupportedDate(date)}
              hasHaptic
              onPress={() => onSelect(date)}
              style={[
                styles.date,
                date === today && { borderColor: colors.accent },
                isSelected && { backgroundColor: colors.primary, borderColor: colors.primary },
              ]}
            >
              <Text
                variant="caption"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
              >
                {formatCivilDate(date, 'weekdayNameShort')}
              </Text>
              <Text
                variant="subheading"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
              >
                {formatCivilDate(date, 'dayOfMonth')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  date: {
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
