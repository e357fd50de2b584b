import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  getNotificationPermission,
  requestNotificationPermission,
} from './notification-permission';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  IosAuthorizationStatus: { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 },
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

function setNativeResponse(response) {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
}

describe('on iOS', () => {
  const { NOT_DETERMINED, DENIED, AUTHORIZED, PROVISIONAL } = Notifications.IosAuthorizationStatus;

  it.each([
    ['undetermined', NOT_DETERMINED],
    ['denied', DENIED],
    ['granted', AUTHORIZED],
  ])('reports the status %s', async (status, iosStatus) => {
    setNativeResponse({ status, ios: { status: iosStatus } });

    await expect(getNotificationPermission()).resolves.toBe(status);
  });

  it('reports provisional authorization as granted', async () => {
    setNativeResponse({ status: 'undetermined', ios: { status: PROVISIONAL } });

    await expect(getNotificationPermission()).resolves.toBe('granted');
  });
});

describe('on Android', () => {
  let channels;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    channels = new Map();
    Notifications.setNotificationChannelAsync.mockImplementation(async (id, channel) =>
      channels.set(id, channel),
    );
    Notifications.getNotificationChannelAsync.mockImplementation(
      async (id) => channels.get(id) ?? null,
    );
  });

  afterEach(() => jest.restoreAllMocks());

  it('reports undetermined before the first Android 13 prompt', async () => {
    setNativeResponse({ status: 'denied', granted: false, canAskAgain: true });

    await expect(getNotificationPermission()).resolves.toBe('undetermined');
  });

  it('reports denied after one refusal, although the native response is unchanged', async () => {
    setNativeResponse({ status: 'denied', granted: false, canAskAgain: true });

    await requestNotificationPermission();

    await expect(getNotificationPermission()).resolves.toBe('denied');
  });

  it('reports denied when notifications are turned off on Android 12', async () => {
    setNativeResponse({ status: 'denied', granted: false, canAskAgain: false });

    await expect(getNotificationPermission()).resolves.toBe('denied');
  });

  it('returns granted when the user accepts the prompt', async () => {
    setNativeResponse({ status: 'granted', granted: true, canAskAgain: true });

    await expect(requestNotificationPermission()).resolves.toBe('granted');
  });

  it('creates the reminders channel before it prompts', async () => {
    let channelAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelAtPrompt = channels.get('reminders');
      return { status: 'granted' };
    });

    await requestNotificationPermission();

    expect(channelAtPrompt).toMatchObject({ name: 'Event reminders' });
  });
});
