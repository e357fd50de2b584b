import type {
  Clock,
  LocalNotification,
  NotificationScheduler,
  NotificationTarget,
} from '../../src/services';
import { createEmitter } from './emitter';
import { createInjectedFailure } from './injected-failure';
import type { FakePermission } from './permission';

export interface FakeNotificationScheduler extends NotificationScheduler, FakePermission {
  /** Returns the pending notifications in delivery order. */
  getScheduledNotifications(): LocalNotification[];
  getDeliveredNotifications(): LocalNotification[];
  /** Delivers and returns the notifications that are due. Without permission it discards them. */
  deliverDueNotifications(): Promise<LocalNotification[]>;
  tapNotification(notification: Pick<LocalNotification, 'target'>): void;
  failScheduling(shouldFail: boolean): void;
}

export function createFakeNotificationScheduler(
  permission: FakePermission,
  clock: Clock,
  launchTarget: NotificationTarget | null = null,
): FakeNotificationScheduler {
  const pendingById = new Map<string, LocalNotification>();
  const tapEmitter = createEmitter<NotificationTarget>();
  let deliveredNotifications: LocalNotification[] = [];
  let unreportedLaunchTarget = launchTarget;
  let isFailing = false;

  function getScheduledNotifications(): LocalNotification[] {
    return [...pendingById.values()].sort(
      (first, second) => first.deliveryInstant - second.deliveryInstant,
    );
  }

  function isDue(notification: LocalNotification): boolean {
    return notification.deliveryInstant <= clock.getCurrentInstant();
  }

  return {
    ...permission,
    getScheduledNotifications,
    getDeliveredNotifications: () => deliveredNotifications,
    // A phone has already delivered a due notification, so it is never listed as pending.
    listPendingNotifications: async () =>
      getScheduledNotifications().filter((notification) => !isDue(notification)),
    async scheduleNotification(notification) {
      if (isFailing) {
        throw createInjectedFailure('scheduleNotification');
      }
      pendingById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      pendingById.delete(id);
    },
    async dismissDeliveredNotifications() {
      deliveredNotifications = [];
    },
    subscribeToTaps(listener) {
      if (unreportedLaunchTarget !== null) {
        listener(unreportedLaunchTarget);
        unreportedLaunchTarget = null;
      }
      return tapEmitter.subscribe(listener);
    },
    async deliverDueNotifications() {
      const dueNotifications = getScheduledNotifications().filter(isDue);
      dueNotifications.forEach(({ id }) => pendingById.delete(id));
      if ((await permission.getPermission()) !== 'granted') {
        return [];
      }
      deliveredNotifications = [...deliveredNotifications, ...dueNotifications];
      return dueNotifications;
    },
    tapNotification: ({ target }) => tapEmitter.emit(target),
    failScheduling(shouldFail) {
      isFailing = shouldFail;
    },
  };
}
