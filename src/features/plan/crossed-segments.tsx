import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SignalBadge } from '../../components/signal-badge';
import type { City } from '../../domain/location';
import type { Instant } from '../../domain/time/instant';
import type { ScoredSegment } from '../../domain/timing/score';
import { t } from '../../i18n/i18n';
import { getHoraName } from '../../i18n/names';
import { ListCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useDisclosure } from '../../ui/use-disclosure';
import { useCityTimeFormatter } from './use-city-time-formatter';

const COLLAPSED_ROW_COUNT = 4;

interface CrossedSegmentsProps {
  city: City;
  start: Instant;
  segments: ScoredSegment[];
}

export function CrossedSegments({ city, start, segments }: CrossedSegmentsProps): ReactElement {
  const { formatTimeFrom } = useCityTimeFormatter(city);
  const fullList = useDisclosure();
  const visibleSegments = fullList.isOpen ? segments : segments.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={t('plan.rating.crossedSegments')}>
      <ListCard>
        {visibleSegments.map((segment) => (
          <Row key={segment.start} accessible isJustified isWrapping gap="xs" style={styles.row}>
            <Column>
              <Text variant="bodyMedium">{getHoraName(segment.horaLord)}</Text>
              <Text variant="caption" color="textSecondary">
                {t('plan.rating.from', { time: formatTimeFrom(segment.start, start) })}
              </Text>
            </Column>
            <SignalBadge segment={segment} />
          </Row>
        ))}
        {visibleSegments.length < segments.length && (
          <ListRow
            title={t('plan.rating.showAllSegments', { total: segments.length })}
            titleColor="accent"
            onPress={fullList.open}
          />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
