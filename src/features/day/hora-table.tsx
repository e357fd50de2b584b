import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HORA_ROW_HEIGHT } from '../../components/hora-row';
import type { VedicDay } from '../../domain/timing/vedic-day';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useTimeFormatter } from '../../state/time-formatter';
import { Deferred } from '../../ui/deferred';
import { Row } from '../../ui/layout';
import { LARGE_FONT_SCALE, Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { HoraGroup, type HoraListProps } from './hora-group';

const GROUP_INDICES = { daytime: [0, 1, 2, 3], night: [4, 5, 6, 7] };
/** The window width, at the default font size, from which both column titles fit on one line. */
const TWO_TITLE_WIDTH = 360;

type DayHalf = keyof typeof GROUP_INDICES;

export function HoraTableHeading({ day, half }: { day: VedicDay; half: DayHalf }): ReactElement {
  const { colors } = useTheme();
  const { formatTimeRange } = useTimeFormatter();
  const { fontScale, width } = useWindowDimensions();
  const interval =
    half === 'daytime'
      ? { start: day.sunrise, end: day.sunset }
      : { start: day.sunset, end: day.nextSunrise };
  return (
    <Row isJustified style={[styles.heading, { backgroundColor: colors.background }]}>
      <Text
        role="heading"
        variant="overline"
        color="textSecondary"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.title}
      >
        {joinDetails([t(`day.halves.${half}`), formatTimeRange(interval)])}
      </Text>
      {width >= TWO_TITLE_WIDTH * fontScale && (
        <Text variant="overline" color="textSecondary">
          {t('day.choghadiya')}
        </Text>
      )}
    </Row>
  );
}

/** The twelve horas and eight choghadiyas of one half of the day. */
export const HoraTable = memo(function HoraTable({
  half,
  ...listProps
}: HoraListProps & { half: DayHalf }): ReactElement {
  const groupIndices = GROUP_INDICES[half];
  // The groups above the current row render at once too, since the scroll offset depends on them.
  const lastVisibleGroupIndex = Math.floor((listProps.currentHoraIndex ?? 0) / 3) + 1;
  return (
    <View style={styles.table}>
      {groupIndices.map((groupIndex, index) => (
        <Deferred key={groupIndex} isUrgent={groupIndex <= lastVisibleGroupIndex}>
          <HoraGroup
            groupIndex={groupIndex}
            isFirst={index === 0}
            isLast={index === groupIndices.length - 1}
            {...listProps}
          />
        </Deferred>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingVertical: 6 },
  title: { flexShrink: 1 },
  table: { minHeight: 12 * HORA_ROW_HEIGHT, paddingTop: 2, paddingBottom: SPACING.md },
});
