import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SignalBadge } from '../../components/signal-badge';
import type { PlannedEvent } from '../../database/events';
import { getEventInterval } from '../../domain/timing/event-times';
import { formatDuration, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getHoraName } from '../../i18n/names';
import { useTimeFormatter } from '../../state/time-formatter';
import { Divider } from '../../ui/card';
import { GradientCard } from '../../ui/gradient-card';
import { Column, Row } from '../../ui/layout';
import { PanelOrb } from '../../ui/panel-orb';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

export function EventHeader({ event }: { event: PlannedEvent }): ReactElement {
  const { formatDate, formatTimeRange } = useTimeFormatter();
  const { start, rating } = event;
  return (
    <GradientCard planet={rating?.horaLord ?? 'moon'} style={styles.panel}>
      <Row gap="lg">
        <Column isFlexible gap="xs">
          <Text variant="overline" color="accent">
            {t(`astrology.categories.${event.category}`)}
          </Text>
          <Text role="heading" variant="heading">
            {event.title}
          </Text>
        </Column>
        {rating && <PanelOrb planet={rating.horaLord} />}
      </Row>
      <Column>
        <Text variant="bodyStrong">{`${formatDate(start, 'weekdayName')}, ${formatDate(start, 'long')}`}</Text>
        <Text color="textSecondary">
          {joinDetails([
            formatTimeRange(getEventInterval(event)),
            formatDuration(event.durationMinutes),
          ])}
        </Text>
      </Column>
      {rating && (
        <>
          <Divider />
          <Row isJustified isWrapping gap="sm">
            <Text variant="subheading">{getHoraName(rating.horaLord)}</Text>
            <SignalBadge segment={rating} />
          </Row>
        </>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
});
