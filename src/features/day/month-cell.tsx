import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CivilDate } from '../../domain/time/civil-date';
import { formatCivilDate } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { EventMarker, PhaseMarker } from './month-markers';
import type { PlannerDay } from './month-plan';
import { SignalShape } from './signal-shape';

interface MonthCellProps {
  day: PlannerDay;
  isSelected: boolean;
  isToday: boolean;
  onSelect(date: CivilDate): void;
}

export function MonthCell({ day, isSelected, isToday, onSelect }: MonthCellProps): ReactElement {
  const { colors } = useTheme();
  const { date, signal, moonPhase, eventCount } = day;
  const labelParts = [
    formatCivilDate(date, 'weekdayLong'),
    isToday && t('common.today'),
    signal && t(`astrology.signals.${signal}`),
    moonPhase && t(`almanac.phases.${moonPhase}`),
    eventCount > 0 && t('day.planner.eventCount', { count: eventCount }),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      hasHaptic
      onPress={() => onSelect(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: signal ? colors[`${signal}Background`] : colors.surface },
          isToday && { borderColor: colors.chartStroke },
          isSelected && { borderColor: colors.primary },
        ]}
      >
        <Text variant="subheading" maxFontSizeMultiplier={1.5}>
          {formatCivilDate(date, 'dayOfMonth')}
        </Text>
        <Row style={styles.markers}>
          {signal && <SignalShape signal={signal} />}
          {moonPhase && <PhaseMarker phase={moonPhase} />}
          {eventCount > 0 && <EventMarker />}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  cell: {
    alignItems: 'center',
    gap: 2,
    margin: 2,
    paddingTop: SPACING.xs,
    paddingBottom: 6,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  markers: { minHeight: 12, gap: 1 },
});
