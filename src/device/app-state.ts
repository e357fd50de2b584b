import { AppState } from 'react-native';

import type { Unsubscribe } from '../services';

/**
 * Calls listener on each transition to or from the background. The iOS 'inactive' state (a
 * permission prompt, Control Centre) counts as foreground, because the app is still visible.
 */
export function subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = state !== 'background';
    if (isForeground !== wasForeground) {
      wasForeground = isForeground;
      listener(isForeground);
    }
  });
  return () => subscription.remove();
}
