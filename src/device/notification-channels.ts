import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../i18n/i18n';
import type { LocalNotification } from '../services';

type Channel = LocalNotification['channel'];

const IMPORTANCE_BY_CHANNEL: Record<Channel, Notifications.AndroidImportance> = {
  reminders: Notifications.AndroidImportance.HIGH,
  alerts: Notifications.AndroidImportance.DEFAULT,
};

/** Creates channel on Android. An existing channel keeps the user's settings. */
export async function createNotificationChannel(channel: Channel): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channel, {
      name: t(`device.channels.${channel}.name`),
      description: t(`device.channels.${channel}.description`),
      importance: IMPORTANCE_BY_CHANNEL[channel],
      enableVibrate: true,
    });
  }
}

export async function hasNotificationChannel(channel: Channel): Promise<boolean> {
  return (await Notifications.getNotificationChannelAsync(channel)) !== null;
}
