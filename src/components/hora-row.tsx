import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Signal } from '../domain/timing/score';
import type { ScoredHora } from '../domain/timing/scored-hora';
import { t } from '../i18n/i18n';
import { getPlanetName } from '../i18n/names';
import { useTimeFormatter } from '../state/time-formatter';
import { PlanetAvatar } from '../ui/planet-glyph';
import { Text } from '../ui/text';
import { NARROW_WINDOW_WIDTH, RADIUS, SPACING, useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useHasLargeText } from '../ui/use-has-large-text';
import { listHoraRatings } from './hora-ratings';

/** The height of a row whose text does not wrap. */
export const HORA_ROW_HEIGHT = 62;

interface HoraRowProps {
  hora: ScoredHora;
  onPress(hora: ScoredHora): void;
  isCurrent?: boolean;
  overlapsAbhijit?: boolean;
}

export const HoraRow = memo(function HoraRow({
  hora,
  onPress,
  isCurrent = false,
  overlapsAbhijit = false,
}: HoraRowProps): ReactElement {
  const { colors } = useTheme();
  const { formatShortTime, formatTimeRange } = useTimeFormatter();
  const { fontScale, width } = useWindowDimensions();
  const isStacked = useHasLargeText();
  const hasAvatar = !isStacked && width >= NARROW_WINDOW_WIDTH;
  const planetName = getPlanetName(hora.lord);
  const ratings = listHoraRatings(hora, formatShortTime);
  const periodNames = hora.segments.flatMap(({ inauspiciousPeriod }) =>
    inauspiciousPeriod ? t(`astrology.inauspiciousPeriods.${inauspiciousPeriod}`) : [],
  );
  const labelParts = [
    planetName,
    formatTimeRange(hora),
    ...periodNames,
    ...(overlapsAbhijit ? [t('almanac.abhijit')] : []),
    ...ratings.map(({ label }) => label),
    ...(isCurrent ? [t('horas.current')] : []),
  ];

  return (
    <Touchable
      aria-label={labelParts.join(', ')}
      onPress={() => onPress(hora)}
      style={[
        styles.row,
        isStacked && styles.stackedRow,
        isCurrent && { backgroundColor: colors.highlight, borderColor: colors.accent },
      ]}
    >
      <View style={isStacked ? styles.stackedTimes : { minWidth: 40 * fontScale }}>
        <Text variant="labelStrong" isTabular>
          {formatShortTime(hora.start)}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {formatShortTime(hora.end)}
        </Text>
      </View>
      {hasAvatar && <PlanetAvatar planet={hora.lord} size={36} />}
      <View style={!isStacked && styles.summary}>
        <View style={styles.title}>
          <Text variant="subheading" color={hasAvatar ? 'text' : hora.lord} style={styles.name}>
            {planetName}
          </Text>
          {periodNames.map((name) => (
            <PeriodTag key={name} name={name} tone="care" />
          ))}
          {overlapsAbhijit && <PeriodTag name={t('almanac.abhijit')} tone="supportive" />}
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

function PeriodTag({ name, tone }: { name: string; tone: Signal }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      variant="captionStrong"
      color={tone}
      style={[styles.period, { backgroundColor: colors[`${tone}Background`] }]}
    >
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: HORA_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  stackedTimes: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  summary: { flex: 1 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 2,
  },
  name: { flexGrow: 1 },
  period: { fontSize: 11, paddingHorizontal: 7, borderRadius: RADIUS.input, overflow: 'hidden' },
});
