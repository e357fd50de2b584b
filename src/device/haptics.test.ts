import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from './haptics';

jest.mock('expo-haptics');

afterEach(() => jest.restoreAllMocks());

it('plays the selection haptic on iOS', () => {
  playHaptic();

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

it('uses view feedback on Android, where VIBRATE is blocked', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  playHaptic();

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('context-click');
});
