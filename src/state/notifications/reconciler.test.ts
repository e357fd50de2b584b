import { buildEvent } from '../../../test/support/builders';
import { LONDON } from '../../../test/support/cities';
import {
  buildAlertSettings,
  buildHourlyEvents,
  startReconciler,
  waitForReconciliation,
} from '../../../test/support/start-reconciler';
import { deleteAllData } from '../../database/database';
import { saveEvent } from '../../database/events';
import { createRange } from '../../domain/array';
import { MS_PER_DAY, MS_PER_SECOND } from '../../domain/time/instant';
import { deleteEventAtom, saveEventAtom } from '../events';
import { selectManualCityAtom } from '../location';
import { refreshAllTablesAtom } from '../query';

const EVENT = buildEvent({ start: Date.parse('2027-01-15T10:00+05:30'), reminderLeadMinutes: 15 });
const REMINDER_INSTANT = Date.parse('2027-01-15T09:45+05:30');

describe('reconciling reminders', () => {
  it('schedules nothing without permission', async () => {
    const app = await startReconciler({ events: [EVENT], notificationPermission: 'denied' });

    expect(app.getScheduledNotifications()).toEqual([]);
  });

  it('schedules on foreground once permission is granted', async () => {
    const app = await startReconciler({ events: [EVENT], notificationPermission: 'denied' });

    app.scheduler.setPermission('granted');
    await app.returnToForeground();

    expect(app.getScheduledNotifications()).toMatchObject([{ deliveryInstant: REMINDER_INSTANT }]);
  });

  it('schedules the nearest 60 of 65 reminders', async () => {
    const { getScheduledNotifications } = await startReconciler({
      events: buildHourlyEvents(65).reverse(),
    });

    expect(getScheduledNotifications().map(({ title }) => title)).toEqual(
      createRange(60).map((index) => `Event ${index + 1}`),
    );
  });

  it('schedules the 61st reminder when the first is delivered', async () => {
    const { getScheduledNotifications } = await startReconciler({ events: buildHourlyEvents(65) });

    jest.setSystemTime(REMINDER_INSTANT);
    await jest.advanceTimersByTimeAsync(2 * MS_PER_SECOND);

    expect(getScheduledNotifications().at(-1)?.title).toBe('Event 61');
  });

  it('asks to open the app in the last reminder that fits', async () => {
    const { getScheduledNotifications } = await startReconciler({ events: buildHourlyEvents(65) });

    expect(getScheduledNotifications().at(-1)?.body).toMatch(
      /Open the app to keep your reminders coming\.$/,
    );
  });

  it.each([-1000, 1000])('keeps a pending reminder %d ms from its delivery', async (offsetMs) => {
    const app = await startReconciler({ events: [EVENT] });
    jest
      .spyOn(app.scheduler, 'listPendingNotifications')
      .mockResolvedValue(app.getScheduledNotifications());

    jest.setSystemTime(REMINDER_INSTANT + offsetMs);
    await app.returnToForeground();

    expect(app.getScheduledNotifications()).toHaveLength(1);
  });

  it('cancels a reminder that is still pending a day after it was due', async () => {
    const app = await startReconciler({ events: [EVENT] });
    jest
      .spyOn(app.scheduler, 'listPendingNotifications')
      .mockResolvedValue(app.getScheduledNotifications());

    jest.setSystemTime(REMINDER_INSTANT + MS_PER_DAY);
    await app.returnToForeground();

    expect(app.getScheduledNotifications()).toEqual([]);
  });

  it('does not schedule a reminder that could pass during the native call', async () => {
    const app = await startReconciler({ events: [EVENT], now: REMINDER_INSTANT - 500 });

    expect(app.getScheduledNotifications()).toEqual([]);
  });

  it('does not schedule an unchanged reminder again', async () => {
    const app = await startReconciler({ events: [EVENT] });
    const scheduleSpy = jest.spyOn(app.scheduler, 'scheduleNotification');

    await app.returnToForeground();

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('cancels a reminder whose event is deleted while it is being scheduled', async () => {
    const { store, scheduler, getScheduledNotifications } = await startReconciler();
    const { scheduleNotification } = scheduler;
    jest.spyOn(scheduler, 'scheduleNotification').mockImplementation(async (notification) => {
      await new Promise((resolve) => setTimeout(resolve, MS_PER_SECOND));
      await scheduleNotification(notification);
    });
    store.set(saveEventAtom, EVENT);
    await waitForReconciliation();

    store.set(deleteEventAtom, EVENT.id);
    await jest.advanceTimersByTimeAsync(2 * MS_PER_SECOND);

    expect(getScheduledNotifications()).toEqual([]);
  });

  it('schedules the reminders of restored events', async () => {
    const { store, database, getScheduledNotifications } = await startReconciler({ profile: null });

    saveEvent(database, EVENT);
    store.set(refreshAllTablesAtom);
    await waitForReconciliation();

    expect(getScheduledNotifications()).toHaveLength(1);
  });

  it('cancels every notification after a reset', async () => {
    const settings = buildAlertSettings({ rahuKaal: true, chapterChanges: true });
    const { store, database, getScheduledNotifications } = await startReconciler({
      events: [EVENT],
      settings,
    });

    deleteAllData(database);
    store.set(refreshAllTablesAtom);
    await waitForReconciliation();

    expect(getScheduledNotifications()).toEqual([]);
  });

  it('keeps the instant and rewrites the time after a change of time zone', async () => {
    const app = await startReconciler({ events: [EVENT] });

    app.store.set(selectManualCityAtom, LONDON);
    await waitForReconciliation();

    expect(app.getScheduledNotifications()).toMatchObject([
      { deliveryInstant: REMINDER_INSTANT, body: expect.stringContaining('4:30\u00A0am') },
    ]);
  });
});
