import { atom } from 'jotai';
import { atomWithRefresh } from 'jotai/utils';

import { listEventsWithPendingReminder } from '../../database/events';
import { selectNearestAlerts } from '../../domain/alerts/alert';
import type { LocalNotification } from '../../services';
import { createQueryAtom } from '../query';
import { servicesAtom } from '../store';
import { timeFormatterAtom } from '../time-formatter';
import { createAlertNotification } from './alert-notification';
import { alertsAtom } from './alerts';
import { appendRenewalRequest, createReminderNotification } from './reminder-notification';

/** iOS keeps at most 64 pending notifications per app. */
const MAXIMUM_PENDING_COUNT = 60;

/** The schedule holds the notifications that are due after this instant. */
export const scheduleStartAtom = atomWithRefresh((get) =>
  get(servicesAtom).clock.getCurrentInstant(),
);

const eventsWithReminderAtom = createQueryAtom('events', (database, get) =>
  listEventsWithPendingReminder(database, get(scheduleStartAtom), MAXIMUM_PENDING_COUNT),
);

/** What the scheduler should hold: the nearest reminders, then the nearest alerts that fit. */
export const expectedNotificationsAtom = atom(async (get): Promise<LocalNotification[]> => {
  const formatter = get(timeFormatterAtom);
  const scheduleStart = get(scheduleStartAtom);
  const events = get(eventsWithReminderAtom);
  const alerts = await get(alertsAtom);

  const reminders = events
    .flatMap((event) => createReminderNotification(event, formatter) ?? [])
    .map((reminder, index) =>
      index === MAXIMUM_PENDING_COUNT - 1 ? appendRenewalRequest(reminder) : reminder,
    );
  const alertLimit = MAXIMUM_PENDING_COUNT - reminders.length;
  const nearestAlerts = selectNearestAlerts(alerts, scheduleStart, alertLimit);
  return [...reminders, ...nearestAlerts.map((alert) => createAlertNotification(alert, formatter))];
});
