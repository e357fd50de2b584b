import { screen } from '@testing-library/react-native';

import { buildEvent } from '../support/builders';
import { getEntryInput, renderJournal, startEntry } from '../support/journal-steps';
import { renderApp } from '../support/render-app';

it.each([
  ['back', '2027-01-11T10:00+05:30', 'Day lord: Moon, Monday'],
  ['forward', '2027-01-16T10:00+05:30', 'Day lord: Saturn, Saturday'],
])('updates Now within a second after the clock moves %s', async (_direction, now, name) => {
  const { advanceTime, setClock } = await renderApp();

  await setClock(now);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('schedules a reminder that is in the future after the clock moves back', async () => {
  const app = await renderApp({
    events: [buildEvent({ start: Date.parse('2027-01-13T07:30+05:30'), reminderLeadMinutes: 15 })],
  });
  await app.moveToBackground();

  await app.setClock('2027-01-12T10:00+05:30');
  await app.moveToForeground();
  await app.advanceTime(1000);

  expect(await app.notificationScheduler.listPendingNotifications()).toHaveLength(1);
});

it('keeps unsaved journal text when the device time zone changes', async () => {
  const app = await renderJournal({ settings: { manualCity: null } });
  await startEntry(app.user, 'Half a thought');

  app.setTimeZone('Pacific/Honolulu');
  await app.advanceTime(60_000);

  expect(getEntryInput()).toHaveDisplayValue('Half a thought');
});
