import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlannedEvent } from '../database/events';
import { toLocalDateTime } from '../domain/time/time-zone';
import { getEventInterval, getReminderStatus } from '../domain/timing/event-times';
import { formatCivilDate, formatDuration, formatRelativeDate, joinDetails } from '../i18n/format';
import { t } from '../i18n/i18n';
import { getHoraName } from '../i18n/names';
import { describeRating } from '../i18n/rating-text';
import { eventCutoffAtom } from '../state/events';
import { timeZoneAtom, todayAtom } from '../state/location';
import { notificationPermissionAtom } from '../state/notifications/reconciler';
import { useTimeFormatter } from '../state/time-formatter';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { PlanetGlyph } from '../ui/planet-glyph';
import { Text } from '../ui/text';
import { RADIUS, SPACING, useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useHasLargeText } from '../ui/use-has-large-text';
import { SignalBadge } from './signal-badge';

/** Describes the reminder as it stood when event was saved. Returns null without one. */
function describeReminder(event: PlannedEvent): string | null {
  if (event.reminderLeadMinutes === null) {
    return null;
  }
  return getReminderStatus(event, event.updatedAt) === 'passed'
    ? t('plan.reminderPassed')
    : t('plan.reminderLead', { lead: formatDuration(event.reminderLeadMinutes) });
}

/** An event's date, title and rating, in the current time zone. It opens the event. */
export const EventCard = memo(function EventCard({ event }: { event: PlannedEvent }): ReactElement {
  const { title, start, rating } = event;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { formatTime } = useTimeFormatter();
  const today = useAtomValue(todayAtom);
  const { date } = toLocalDateTime(start, useAtomValue(timeZoneAtom));
  const hasEnded = getEventInterval(event).end <= useAtomValue(eventCutoffAtom);
  const reminderStatus = hasEnded ? 'none' : getReminderStatus(event, event.updatedAt);
  const isPermissionDenied = useAtomValue(notificationPermissionAtom) === 'denied';
  const labelParts = [
    title,
    formatRelativeDate(date, today, 'long'),
    formatTime(start),
    rating ? describeRating(rating) : t('plan.unrated'),
    !hasEnded && describeReminder(event),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    >
      <Card style={styles.card}>
        <View
          style={[styles.date, { backgroundColor: `${colors[rating?.horaLord ?? 'neutral']}1A` }]}
        >
          <Text variant="overline" color="neutral" maxFontSizeMultiplier={1.3}>
            {formatCivilDate(date, 'monthNameShort')}
          </Text>
          <Text variant="heading">{formatCivilDate(date, 'dayOfMonth')}</Text>
          {rating && <PlanetGlyph planet={rating.horaLord} size={18} />}
        </View>
        <Column isFlexible gap="xs">
          <Text variant="subheading" numberOfLines={hasLargeText ? 4 : 2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              `${formatRelativeDate(date, today, 'weekdayName')}, ${formatTime(start)}`,
              rating && getHoraName(rating.horaLord),
            ])}
          </Text>
          <Row gap="sm" isWrapping={hasLargeText} style={styles.status}>
            {rating ? (
              <SignalBadge segment={rating} />
            ) : (
              <Badge tone="neutral" label={t('plan.unrated')} />
            )}
            {reminderStatus === 'pending' && (
              <Icon source={isPermissionDenied ? BellOff : Bell} size={15} color="textSecondary" />
            )}
          </Row>
          {reminderStatus === 'passed' && (
            <Text variant="caption" color="care">
              {t('plan.reminderPassed')}
            </Text>
          )}
        </Column>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.md },
  date: {
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  status: { marginTop: 2 },
});
