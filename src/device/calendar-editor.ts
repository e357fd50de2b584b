import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent } from '../services';

/** The editor runs outside the app's process on Android and from iOS 17, and needs no access. */
function requiresCalendarPermission(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

/** Android does not report whether the user saved the event, so neither does this function. */
export async function openCalendarEditor(
  event: CalendarEvent,
): Promise<'opened' | 'permissionDenied'> {
  if (requiresCalendarPermission()) {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    if (!granted) {
      return 'permissionDenied';
    }
  }
  await Calendar.createEventInCalendarAsync({
    title: event.title,
    notes: event.notes,
    startDate: new Date(event.start),
    endDate: new Date(event.end),
    timeZone: event.timeZone,
  });
  return 'opened';
}
