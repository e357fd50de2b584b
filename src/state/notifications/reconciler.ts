import { atom } from 'jotai';

import { MS_PER_SECOND } from '../../domain/time/instant';
import type { LocalNotification, PermissionStatus, Unsubscribe } from '../../services';
import { currentInstantAtom, subscribeToForeground } from '../clock';
import { type AppStore, servicesAtom } from '../store';
import { expectedNotificationsAtom, scheduleStartAtom } from './expected-notifications';
import { diffSchedule } from './schedule-diff';

/** iOS rejects a trigger that is not in the future by the time that the native call runs. */
const MINIMUM_LEAD_MS = 2 * MS_PER_SECOND;

/** Null until the first reconciliation. */
export const notificationPermissionAtom = atom<PermissionStatus | null>(null);

export const hasSchedulingFailedAtom = atom(false);

/** What the last successful reconciliation expected. Without permission, none was scheduled. */
export const reconciledNotificationsAtom = atom<LocalNotification[]>([]);

const dueNotificationAtom = atom((get) => {
  const now = get(currentInstantAtom);
  return get(reconciledNotificationsAtom).find(({ deliveryInstant }) => deliveryInstant <= now);
});

/**
 * While false, the pending notifications are scheduled again: an Android force stop deletes the
 * app's alarms, but expo-notifications still lists their requests as pending.
 */
const hasScheduledSinceLaunchAtom = atom(false);

const applyScheduleAtom = atom(null, async (get, set, expected: LocalNotification[]) => {
  const { clock, notificationScheduler } = get(servicesAtom);
  const pending = await notificationScheduler.listPendingNotifications();
  const { obsolete, missing } = diffSchedule(pending, expected, clock.getCurrentInstant());
  for (const { id } of obsolete) {
    await notificationScheduler.cancelNotification(id);
  }
  if (get(notificationPermissionAtom) !== 'granted') {
    return;
  }
  for (const notification of get(hasScheduledSinceLaunchAtom) ? missing : expected) {
    if (notification.deliveryInstant >= clock.getCurrentInstant() + MINIMUM_LEAD_MS) {
      await notificationScheduler.scheduleNotification(notification);
    }
  }
  set(hasScheduledSinceLaunchAtom, true);
});

const reconcileAtom = atom(null, async (get, set) => {
  const services = get(servicesAtom);
  try {
    set(notificationPermissionAtom, await services.notificationScheduler.getPermission());
    const expected = await get(expectedNotificationsAtom);
    await set(applyScheduleAtom, expected);
    set(reconciledNotificationsAtom, expected);
    set(hasSchedulingFailedAtom, false);
  } catch (error) {
    services.logError(error);
    set(hasSchedulingFailedAtom, true);
  }
});

const queueTailAtom = atom(Promise.resolve());

/** Starts a reconciliation after the previous one has finished. */
const enqueueReconciliationAtom = atom(null, (_get, set) => {
  set(queueTailAtom, (tail) => tail.then(() => set(reconcileAtom)));
});

/** Reconciles from the current instant, and reads the permission again. */
export const refreshNotificationsAtom = atom(null, (_get, set) => {
  set(scheduleStartAtom);
  set(enqueueReconciliationAtom);
});

/** Shows the system's prompt unless the user has answered it, then reconciles. Never rejects. */
export const requestNotificationPermissionAtom = atom(null, async (get, set) => {
  const { notificationScheduler, logError } = get(servicesAtom);
  try {
    if ((await notificationScheduler.getPermission()) === 'undetermined') {
      await notificationScheduler.requestPermission();
    }
    set(refreshNotificationsAtom);
  } catch (error) {
    logError(error);
    set(hasSchedulingFailedAtom, true);
  }
});

/** Reconciles at launch, after each change of data, on foreground and after each delivery. */
export function startNotificationReconciler(store: AppStore): Unsubscribe {
  store.set(refreshNotificationsAtom);
  const unsubscribeFunctions = [
    store.sub(expectedNotificationsAtom, () => store.set(enqueueReconciliationAtom)),
    subscribeToForeground(store, () => store.set(refreshNotificationsAtom)),
    store.sub(dueNotificationAtom, () => {
      if (store.get(dueNotificationAtom)) {
        store.set(refreshNotificationsAtom);
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
