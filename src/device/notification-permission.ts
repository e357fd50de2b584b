import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../services';
import { createNotificationChannel, hasNotificationChannel } from './notification-channels';

/**
 * expo-notifications reports iOS provisional authorization as 'undetermined', although it permits
 * delivery. response.granted is not read: on Android it ignores the app's notification switch.
 */
function toPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  const isProvisional = response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return isProvisional ? 'granted' : response.status;
}

export async function getNotificationPermission(): Promise<PermissionStatus> {
  const response = await Notifications.getPermissionsAsync();
  const status = toPermissionStatus(response);
  if (Platform.OS === 'android' && status === 'denied' && response.canAskAgain) {
    // Android 13 and later give this response both before the first prompt and after one refusal.
    // requestNotificationPermission creates the channel, so its presence distinguishes the two.
    return (await hasNotificationChannel('reminders')) ? 'denied' : 'undetermined';
  }
  return status;
}

export async function requestNotificationPermission(): Promise<PermissionStatus> {
  // expo-notifications requires a channel before the Android 13 prompt.
  await createNotificationChannel('reminders');
  const response = await Notifications.requestPermissionsAsync({
    android: {},
    ios: { allowAlert: true, allowSound: true },
  });
  return toPermissionStatus(response);
}
