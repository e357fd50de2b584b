import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playHaptic(): void {
  if (Platform.OS === 'android') {
    // Unlike selectionAsync, this follows the touch feedback setting and needs no VIBRATE permission.
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click);
  } else {
    void Haptics.selectionAsync();
  }
}
