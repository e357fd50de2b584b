import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarEvent, Confirmation, LocalNotification, Toast } from '../../src/services';
import { SPACING, ThemeContext, useSystemTheme } from '../../src/ui/theme';
import type { FakePermission } from '../fakes/permission';
import { NotificationBanner, ToastBanner } from './banners';
import { CalendarDialog } from './calendar-dialog';
import { ConfirmationDialog } from './confirmation-dialog';
import { createOverlayStack } from './overlay-stack';
import { SettingsDialog } from './settings-dialog';
import { ShareDialog } from './share-dialog';

const TOAST_DURATION_MS = 4000;
const NOTIFICATION_DURATION_MS = 15_000;

const dialogs = createOverlayStack();
const banners = createOverlayStack();

export function showConfirmation(confirmation: Confirmation): Promise<boolean> {
  return dialogs.showOverlay((close) => (
    <ConfirmationDialog confirmation={confirmation} onClose={close} />
  ));
}

export function showShareSheet(uri: string): Promise<void> {
  return dialogs.showOverlay((close) => <ShareDialog uri={uri} onClose={close} />);
}

export function showCalendarEditor(event: CalendarEvent): Promise<void> {
  return dialogs.showOverlay((close) => <CalendarDialog event={event} onClose={close} />);
}

export function showSystemSettings(
  permissionsByLabel: Record<string, FakePermission>,
): Promise<void> {
  return dialogs.showOverlay((close) => (
    <SettingsDialog permissionsByLabel={permissionsByLabel} onClose={close} />
  ));
}

export function showToast(toast: Toast): void {
  void banners.showOverlay((close) => {
    setTimeout(close, TOAST_DURATION_MS);
    return <ToastBanner toast={toast} />;
  });
}

export function showNotification(notification: LocalNotification, onTap: () => void): void {
  void banners.showOverlay((close) => {
    function handlePress(): void {
      close();
      onTap();
    }

    setTimeout(close, NOTIFICATION_DURATION_MS);
    return <NotificationBanner notification={notification} onPress={handlePress} />;
  });
}

/** Renders the dialogs and banners that a phone's operating system would draw over the app. */
export function SystemUi(): ReactElement {
  return (
    <ThemeContext value={useSystemTheme()}>
      <dialogs.Outlet />
      <View style={styles.banners}>
        <banners.Outlet />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  banners: {
    position: 'absolute',
    top: 52,
    left: SPACING.md,
    right: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
