import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useEffect } from 'react';

import type { RootStackParamList } from '../routes';
import type { NotificationTarget } from '../services';
import { startNotificationReconciler } from '../state/notifications/reconciler';
import { onboardingStepAtom } from '../state/profile';
import { useServices } from '../state/store';
import { closeOpenSheets } from '../ui/open-sheets';

type Navigation = NavigationContainerRef<RootStackParamList>;

const TAB_PARAMS = {
  now: { screen: 'Now' },
  // Empty params replace a date that Day was showing.
  day: { screen: 'Day', params: {} },
  chapters: { screen: 'Chapters' },
} satisfies Record<string, RootStackParamList['Tabs']>;

async function openTarget(navigation: Navigation, target: NotificationTarget): Promise<void> {
  // A sheet is a separate native window, which would stay above the target.
  await closeOpenSheets();
  if (target.screen === 'event') {
    navigation.navigate('Event', { eventId: target.eventId });
  } else {
    navigation.dispatch(StackActions.popTo('Tabs', { ...TAB_PARAMS[target.screen] }));
  }
}

/** Keeps the scheduled notifications current, and opens the target of each tapped one. */
export function useNotifications(navigation: Navigation, isNavigationReady: boolean): void {
  const store = useStore();
  const { notificationScheduler } = useServices();

  useEffect(() => startNotificationReconciler(store), [store]);

  useEffect(() => {
    // subscribeToTaps reports the tap that launched the app synchronously.
    if (!isNavigationReady) {
      return undefined;
    }
    return notificationScheduler.subscribeToTaps((target) => {
      if (store.get(onboardingStepAtom) === 'complete') {
        void openTarget(navigation, target);
      }
    });
  }, [isNavigationReady, navigation, notificationScheduler, store]);
}
