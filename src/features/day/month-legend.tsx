import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIGNALS } from '../../domain/timing/score';
import { t } from '../../i18n/i18n';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { EventMarker, PhaseMarker } from './month-markers';
import { SignalShape } from './signal-shape';

export function MonthLegend({ hasRatings }: { hasRatings: boolean }): ReactElement {
  return (
    <Column role="group" aria-label={t('day.planner.legend')} gap="sm">
      {hasRatings && (
        <Row isWrapping style={styles.entries}>
          {SIGNALS.map((signal) => (
            <LegendEntry key={signal} label={t(`astrology.signals.${signal}`)}>
              <SignalShape signal={signal} />
            </LegendEntry>
          ))}
        </Row>
      )}
      <Row isWrapping style={styles.entries}>
        <LegendEntry label={t('almanac.phases.new')}>
          <PhaseMarker phase="new" />
        </LegendEntry>
        <LegendEntry label={t('almanac.phases.full')}>
          <PhaseMarker phase="full" />
        </LegendEntry>
        <LegendEntry label={t('day.planner.event')}>
          <EventMarker />
        </LegendEntry>
      </Row>
      {hasRatings && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('day.planner.ratingNote')}
        </Text>
      )}
    </Column>
  );
}

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="xs">
      {children}
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  entries: { justifyContent: 'center', columnGap: SPACING.lg },
});
