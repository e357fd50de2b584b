import { useAtomValue, useSetAtom } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { t } from '../i18n/i18n';
import type { LocalNotification } from '../services';
import {
  hasSchedulingFailedAtom,
  notificationPermissionAtom,
  reconciledNotificationsAtom,
  refreshNotificationsAtom,
  requestNotificationPermissionAtom,
} from '../state/notifications/reconciler';
import { Banner } from '../ui/banner';
import { useSystemSettingsAction } from './use-system-settings-action';

/** Explains why the notifications of channel will not arrive. Renders nothing when they will. */
export function NotificationBanner({
  channel,
}: Pick<LocalNotification, 'channel'>): ReactElement | null {
  const permission = useAtomValue(notificationPermissionAtom);
  const hasSchedulingFailed = useAtomValue(hasSchedulingFailedAtom);
  const notifications = useAtomValue(reconciledNotificationsAtom);
  const refreshNotifications = useSetAtom(refreshNotificationsAtom);
  const requestPermission = useSetAtom(requestNotificationPermissionAtom);
  const systemSettingsAction = useSystemSettingsAction();

  if (permission === 'denied') {
    return (
      <Banner
        tone="care"
        icon={BellOff}
        title={t(`notifications.banner.${channel}.title`)}
        message={t(`notifications.banner.${channel}.denied`)}
        action={systemSettingsAction}
      />
    );
  }
  if (hasSchedulingFailed) {
    return (
      <Banner
        tone="care"
        icon={BellOff}
        title={t(`notifications.banner.${channel}.failedTitle`)}
        message={t(`notifications.banner.${channel}.failed`)}
        action={{ label: t('common.tryAgain'), onPress: refreshNotifications }}
      />
    );
  }
  const needsPermission = notifications.some((notification) => notification.channel === channel);
  if (permission === 'undetermined' && needsPermission) {
    return (
      <Banner
        icon={BellOff}
        title={t(`notifications.banner.${channel}.title`)}
        message={t(`notifications.banner.${channel}.undetermined`)}
        action={{ label: t('notifications.banner.allow'), onPress: requestPermission }}
      />
    );
  }
  return null;
}
