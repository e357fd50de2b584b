import { getCalendars } from 'expo-localization';

import type { Clock } from '../services';

// timeZone and uses24hourClock are typed as nullable for browsers; iOS and Android set both.
export const clock: Clock = {
  getCurrentInstant: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
};
