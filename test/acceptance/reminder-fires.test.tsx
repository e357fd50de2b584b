import { MS_PER_MINUTE } from '../../src/domain/time/instant';
import { enterEventTitle, openNewEventForm, selectOption } from '../support/event-steps';
import { pickTime } from '../support/pickers';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

async function addEventTwentyMinutesAhead() {
  const app = await renderApp({
    now: '2027-01-14T13:00:00+05:30',
    notificationPermission: 'granted',
  });
  await openNewEventForm(app.user);
  await enterEventTitle(app.user, 'Interview');
  await pickTime(app.user, 'Time', '13:20');
  await selectOption(app.user, 'Reminder', '15 min before');
  await pressButton(app.user, 'Save event');
  return app;
}

describe('acceptance check 7: reminder fires', () => {
  it('delivers nothing after four minutes', async () => {
    const { advanceTime, notificationScheduler } = await addEventTwentyMinutesAhead();

    await advanceTime(4 * MS_PER_MINUTE);

    expect(notificationScheduler.getDeliveredNotifications()).toEqual([]);
  });

  it('delivers the reminder after five minutes', async () => {
    const { advanceTime, notificationScheduler } = await addEventTwentyMinutesAhead();

    await advanceTime(5 * MS_PER_MINUTE);

    expect(notificationScheduler.getDeliveredNotifications()).toMatchObject([
      { title: 'Interview', body: 'Starts in 15 min, at 1:20\u00A0pm · Saturn hour · Neutral' },
    ]);
  });
});
