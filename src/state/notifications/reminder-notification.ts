import type { PlannedEvent } from '../../database/events';
import { getReminderInstant } from '../../domain/timing/event-times';
import { formatDuration, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { describeRating } from '../../i18n/rating-text';
import type { TimeFormatter } from '../../i18n/time-formatter';
import type { LocalNotification } from '../../services';

/** Returns null when event has no reminder. */
export function createReminderNotification(
  { id, title, start, reminderLeadMinutes, rating }: PlannedEvent,
  formatter: TimeFormatter,
): LocalNotification | null {
  if (reminderLeadMinutes === null) {
    return null;
  }
  const startText = t('notifications.reminder.body', {
    lead: formatDuration(reminderLeadMinutes),
    time: formatter.formatTime(start),
  });
  return {
    id: `reminder-${id}`,
    deliveryInstant: getReminderInstant(start, reminderLeadMinutes),
    title,
    body: joinDetails([startText, rating && describeRating(rating)]),
    channel: 'reminders',
    target: { screen: 'event', eventId: id },
  };
}

/** Adds the request to open the app, for the reminder that takes the schedule's last slot. */
export function appendRenewalRequest(reminder: LocalNotification): LocalNotification {
  return { ...reminder, body: t('notifications.reminder.renewal', { body: reminder.body }) };
}
