import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { LocalNotification, Toast } from '../../src/services';
import { Card } from '../../src/ui/card';
import { Icon } from '../../src/ui/icon';
import { Column } from '../../src/ui/layout';
import { Text } from '../../src/ui/text';
import { RADIUS, SPACING } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/touchable';

const TOAST_ICONS = {
  success: { source: CircleCheck, color: 'supportive' },
  error: { source: CircleAlert, color: 'care' },
} as const;

export function ToastBanner({ toast }: { toast: Toast }): ReactElement {
  return (
    <Card role="alert" style={[styles.banner, styles.toast]}>
      <Icon {...TOAST_ICONS[toast.kind]} />
      <Text variant="labelStrong">{toast.title}</Text>
    </Card>
  );
}

interface NotificationBannerProps {
  notification: LocalNotification;
  onPress(): void;
}

export function NotificationBanner({
  notification: { title, body },
  onPress,
}: NotificationBannerProps): ReactElement {
  return (
    <Touchable aria-label={`Notification: ${title}. ${body}`} onPress={onPress}>
      <Card style={styles.banner}>
        <Image source={require('../../assets/icon.png')} style={styles.appIcon} />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="label" color="textSecondary">
            {body}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    boxShadow: '0 8px 28px #00000038',
  },
  toast: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    borderRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  appIcon: { width: 38, height: 38, borderRadius: 9 },
});
