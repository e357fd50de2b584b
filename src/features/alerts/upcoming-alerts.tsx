import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toLocalDateTime } from '../../domain/time/time-zone';
import { formatRelativeDate, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { timeZoneAtom, todayAtom } from '../../state/location';
import {
  notificationPermissionAtom,
  reconciledNotificationsAtom,
} from '../../state/notifications/reconciler';
import { useTimeFormatter } from '../../state/time-formatter';
import { ListCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const PREVIEW_COUNT = 3;

const upcomingAlertsAtom = atom((get) =>
  get(notificationPermissionAtom) === 'granted'
    ? get(reconciledNotificationsAtom)
        .filter(({ channel }) => channel === 'alerts')
        .slice(0, PREVIEW_COUNT)
    : [],
);

/** The next scheduled alerts, with the text that they will show. */
export function UpcomingAlerts(): ReactElement | null {
  const alerts = useAtomValue(upcomingAlertsAtom);
  const today = useAtomValue(todayAtom);
  const timeZone = useAtomValue(timeZoneAtom);
  const { formatTime } = useTimeFormatter();
  if (alerts.length === 0) {
    return null;
  }
  return (
    <Section title={t('alerts.upcoming')}>
      <ListCard>
        {alerts.map(({ id, deliveryInstant, title, body }) => (
          <Column key={id} accessible style={styles.row}>
            <Text variant="overline" color="accent">
              {joinDetails([
                formatRelativeDate(toLocalDateTime(deliveryInstant, timeZone).date, today, 'short'),
                formatTime(deliveryInstant),
              ])}
            </Text>
            <Text variant="bodyMedium">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {body}
            </Text>
          </Column>
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {t('alerts.renewalNote')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
