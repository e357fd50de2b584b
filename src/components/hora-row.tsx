import { Fragment, memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ScoredSegment } from '../domain/timing/score';
import type { ScoredHora } from '../domain/timing/scored-hora';
import { t } from '../i18n/i18n';
import { getPlanetName } from '../i18n/names';
import { useTimeFormatter } from '../state/time-formatter';
import { PlanetAvatar } from '../ui/planet-glyph';
import { Text } from '../ui/text';
import { RADIUS, SPACING, useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { getSignalTone } from './signal-badge';

/** Returns both halves of hora if their ratings are drawn differently, otherwise the first. */
function listDistinctSegments({ segments }: ScoredHora): ScoredSegment[] {
  const [first, second] = segments;
  const areEqual =
    first &&
    second &&
    first.signal === second.signal &&
    getSignalTone(first) === getSignalTone(second);
  return areEqual ? [first] : segments;
}

interface HoraRowProps {
  hora: ScoredHora;
  onPress(hora: ScoredHora): void;
  isCurrent?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const HoraRow = memo(function HoraRow({
  hora,
  onPress,
  isCurrent = false,
  style,
}: HoraRowProps): ReactElement {
  const { colors } = useTheme();
  const { formatShortTime, formatTimeRange } = useTimeFormatter();
  const planetName = getPlanetName(hora.lord);
  const ratings = listDistinctSegments(hora).map((segment) => ({
    label: t(`astrology.signals.${segment.signal}`),
    tone: getSignalTone(segment),
  }));
  const periodNames = hora.segments.flatMap(({ inauspiciousPeriod }) =>
    inauspiciousPeriod ? t(`astrology.inauspiciousPeriods.${inauspiciousPeriod}`) : [],
  );
  const labelParts = [
    planetName,
    formatTimeRange(hora),
    ...periodNames,
    ...ratings.map(({ label }) => label),
    ...(isCurrent ? [t('horas.current')] : []),
  ];

  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={() => onPress(hora)}
      style={[
        styles.row,
        isCurrent && { backgroundColor: colors.highlight, borderColor: colors.accent },
        style,
      ]}
    >
      <View style={styles.times}>
        <Text variant="labelStrong" isTabular>
          {formatShortTime(hora.start)}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {formatShortTime(hora.end)}
        </Text>
      </View>
      <PlanetAvatar planet={hora.lord} size={36} />
      <View style={styles.summary}>
        <View style={styles.title}>
          <Text variant="subheading">{planetName}</Text>
          {periodNames.map((periodName) => (
            <Text
              key={periodName}
              variant="captionStrong"
              color="care"
              style={[styles.period, { backgroundColor: colors.careBackground }]}
            >
              {periodName}
            </Text>
          ))}
        </View>
        <Text variant="caption" color="textSecondary">
          {ratings.map(({ label, tone }, index) => (
            <Fragment key={index}>
              {index > 0 && ' › '}
              <Text variant="captionStrong" color={tone}>
                {label}
              </Text>
            </Fragment>
          ))}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  times: { minWidth: 40 },
  summary: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
  },
  period: { fontSize: 11, paddingHorizontal: 7, borderRadius: RADIUS.input, overflow: 'hidden' },
});
