import { buildProfile } from '../../../test/support/builders';
import { LONDON, TROMSO } from '../../../test/support/cities';
import {
  buildAlertSettings,
  buildHourlyEvents,
  startReconciler,
  waitForReconciliation,
} from '../../../test/support/start-reconciler';
import { selectManualCityAtom } from '../location';
import { saveProfileAtom } from '../profile';

describe('reconciling alerts', () => {
  const morningSettings = buildAlertSettings({ morningSummary: true });
  const chapterSettings = buildAlertSettings({ chapterChanges: true });

  it('gives alerts only the slots that reminders leave', async () => {
    const settings = buildAlertSettings({ horaLords: ['sun', 'moon', 'venus'] });

    const { getScheduledNotifications } = await startReconciler({
      events: buildHourlyEvents(57),
      settings,
    });

    expect(getScheduledNotifications().filter(({ channel }) => channel === 'alerts')).toMatchObject(
      [
        { title: 'Sun hour until 4:26\u00A0pm' },
        { title: 'Venus hour until 5:22\u00A0pm' },
        { title: 'Keep your alerts coming' },
      ],
    );
  });

  it('asks to open the app on the morning after the last daily alert', async () => {
    const { getScheduledNotifications } = await startReconciler({ settings: morningSettings });

    expect(getScheduledNotifications().slice(-2)).toMatchObject([
      { title: 'Your Venus day', deliveryInstant: Date.parse('2027-02-12T07:00+05:30') },
      { title: 'Keep your alerts coming', deliveryInstant: Date.parse('2027-02-13T07:00+05:30') },
    ]);
  });

  it('follows a change of city', async () => {
    const { store, getScheduledNotifications } = await startReconciler({
      settings: morningSettings,
    });

    store.set(selectManualCityAtom, LONDON);
    await waitForReconciliation();

    expect(getScheduledNotifications()[0]?.deliveryInstant).toBe(Date.parse('2027-01-15T07:00Z'));
  });

  it('schedules the next change of Antardasha', async () => {
    const { getScheduledNotifications } = await startReconciler({ settings: chapterSettings });

    expect(getScheduledNotifications()[0]?.title).toBe('Your Ketu period has begun');
  });

  it('cancels Antardasha alerts when the birth time becomes unknown', async () => {
    const app = await startReconciler({ settings: chapterSettings });

    app.store.set(saveProfileAtom, { name: null, birth: { ...buildProfile().birth, time: null } });
    await waitForReconciliation();

    expect(app.getScheduledNotifications()).toEqual([]);
  });

  it('schedules only the request to open the app during the polar night', async () => {
    const { getScheduledNotifications } = await startReconciler({
      now: Date.parse('2026-12-05T12:00Z'),
      settings: { ...morningSettings, manualCity: TROMSO },
    });

    expect(getScheduledNotifications()).toMatchObject([{ title: 'Keep your alerts coming' }]);
  });
});
