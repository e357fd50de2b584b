import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { enableForegroundNotifications, notificationScheduler } from './notification-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: 'reminder-1',
  deliveryInstant: 1_800_000_000_000,
  title: 'Interview',
  body: 'Starts in 15 minutes.',
  channel: 'reminders',
  target: { screen: 'event', eventId: 'event-1' },
};

/** Schedules notification and returns the request that expo-notifications received. */
async function scheduleRequest(notification) {
  await notificationScheduler.scheduleNotification(notification);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function setLaunchRequest(request) {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

describe('scheduling', () => {
  it('schedules a date trigger under the id of the notification', async () => {
    const request = await scheduleRequest(REMINDER);

    expect(request).toMatchObject({
      identifier: 'reminder-1',
      content: { title: 'Interview', body: 'Starts in 15 minutes.', sound: true },
      trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
    });
  });

  it('creates the Android channel of the notification', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await scheduleRequest({ ...REMINDER, channel: 'alerts' });

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'alerts',
      expect.objectContaining({ name: 'Timing alerts' }),
    );
  });

  it('lists a pending notification unchanged when iOS returns a relative trigger', async () => {
    const request = await scheduleRequest(REMINDER);
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { ...request, trigger: { type: 'timeInterval', seconds: 900, repeats: false } },
    ]);

    await expect(notificationScheduler.listPendingNotifications()).resolves.toEqual([REMINDER]);
  });

  it('cancels a notification by its id', async () => {
    await notificationScheduler.cancelNotification('reminder-1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
  });

  it('dismisses delivered notifications', async () => {
    await notificationScheduler.dismissDeliveredNotifications();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('shows a notification that is due in the foreground', async () => {
    enableForegroundNotifications();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    await expect(handleNotification()).resolves.toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe('taps', () => {
  it('reports the target of a tapped notification', async () => {
    const request = await scheduleRequest(REMINDER);
    const listener = jest.fn();
    notificationScheduler.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: { request } });

    expect(listener).toHaveBeenCalledWith({ screen: 'event', eventId: 'event-1' });
  });

  it('reports the tap that launched the app', async () => {
    setLaunchRequest(await scheduleRequest(REMINDER));
    const listener = jest.fn();

    notificationScheduler.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith({ screen: 'event', eventId: 'event-1' });
  });

  it('does not repeat the launch tap for a later subscriber', async () => {
    setLaunchRequest(await scheduleRequest(REMINDER));
    notificationScheduler.subscribeToTaps(jest.fn());
    const laterListener = jest.fn();

    notificationScheduler.subscribeToTaps(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });

  it('ignores a response that has no target', () => {
    setLaunchRequest({ content: { data: null } });
    const listener = jest.fn();

    notificationScheduler.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = notificationScheduler.subscribeToTaps(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
