import { getCalendars } from 'expo-localization';

import { clock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it('follows a change of the device time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Kolkata' }]);
  clock.getTimeZone();

  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);

  expect(clock.getTimeZone()).toBe('Europe/London');
});

it.each([true, false])('reports the 24-hour setting %s', (uses24hourClock) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(clock.uses24HourClock()).toBe(uses24hourClock);
});
