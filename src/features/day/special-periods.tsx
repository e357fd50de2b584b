import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlossaryTerm } from '../../components/glossary-term';
import type { InauspiciousPeriodName } from '../../domain/timing/inauspicious-period';
import type { VedicDay } from '../../domain/timing/vedic-day';
import { t } from '../../i18n/i18n';
import { useTimeFormatter } from '../../state/time-formatter';
import { Card } from '../../ui/card';
import { Hatching } from '../../ui/hatching';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-has-large-text';

/** A card with the times of day's three inauspicious periods and of its Abhijit. */
export const SpecialPeriods = memo(function SpecialPeriods({
  day,
}: {
  day: VedicDay;
}): ReactElement {
  const { formatTimeRange } = useTimeFormatter();
  return (
    <Card style={styles.card}>
      {day.inauspiciousPeriods.map((period) => (
        <SpecialPeriod key={period.name} term={period.name} times={formatTimeRange(period)} />
      ))}
      <SpecialPeriod
        term="abhijit"
        times={day.abhijit ? formatTimeRange(day.abhijit) : t('day.noAbhijit')}
      />
    </Card>
  );
});

interface SpecialPeriodProps {
  term: InauspiciousPeriodName | 'abhijit';
  times: string;
}

function SpecialPeriod({ term, times }: SpecialPeriodProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const name = t(`glossary.terms.${term}.name`);
  const tone = term === 'abhijit' ? 'supportive' : 'care';
  return (
    <GlossaryTerm
      term={term}
      accessibilityLabel={`${name}: ${times}`}
      style={[styles.period, { width: hasLargeText ? '100%' : '50%' }]}
    >
      <View
        style={[
          styles.swatch,
          { backgroundColor: colors[`${tone}Background`], borderColor: `${colors[tone]}59` },
        ]}
      >
        {tone === 'care' && <Hatching />}
      </View>
      <Column isFlexible>
        <Text variant="labelStrong" color={tone}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {times}
        </Text>
      </Column>
    </GlossaryTerm>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  period: { flexDirection: 'row', gap: SPACING.sm, padding: 6, paddingRight: 0 },
  swatch: { width: 12, marginVertical: 2, borderRadius: 4, borderWidth: 1, overflow: 'hidden' },
});
