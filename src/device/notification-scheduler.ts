import * as Notifications from 'expo-notifications';

import type {
  LocalNotification,
  NotificationScheduler,
  NotificationTarget,
  Unsubscribe,
} from '../services';
import { createNotificationChannel } from './notification-channels';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from './notification-permission';

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  await createNotificationChannel(notification.channel);
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: {
      title: notification.title,
      body: notification.body,
      sound: true,
      // iOS stores a date trigger as a relative interval, so deliveryInstant is read back from here.
      data: { notificationJson: JSON.stringify(notification) },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.deliveryInstant,
      channelId: notification.channel,
    },
  });
}

/** Returns null when request was not created by scheduleNotification. */
function parseRequest(request: Notifications.NotificationRequest): LocalNotification | null {
  const notificationJson = request.content.data?.notificationJson;
  return typeof notificationJson === 'string' ? JSON.parse(notificationJson) : null;
}

async function listPendingNotifications(): Promise<LocalNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(parseRequest).filter((notification) => notification !== null);
}

function subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The native module retains the last response, and the next subscriber would receive it again.
    Notifications.clearLastNotificationResponse();
    const notification = parseRequest(response.notification.request);
    if (notification) {
      listener(notification.target);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export const notificationScheduler: NotificationScheduler = {
  getPermission: getNotificationPermission,
  requestPermission: requestNotificationPermission,
  listPendingNotifications,
  scheduleNotification,
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
  dismissDeliveredNotifications: Notifications.dismissAllNotificationsAsync,
  subscribeToTaps,
};

/** Without a handler, a notification that is due while the app is in the foreground is dropped. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}
