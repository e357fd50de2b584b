import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Signal } from '../domain/timing/score';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { TextButton } from './text-button';
import { RADIUS, SPACING, useTheme } from './theme';

interface BannerProps {
  title?: string;
  message: string;
  tone?: Signal;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Banner({
  title,
  message,
  tone = 'neutral',
  icon = Info,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Background`] }]}
    >
      <Icon source={icon} color={tone} />
      <Column isFlexible style={styles.content}>
        {title !== undefined && <Text variant="labelStrong">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {action && <TextButton {...action} hasChevron style={styles.action} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADIUS.input },
  content: { gap: 2 },
  // The margins cancel the padding, so the spacing is the same when the label wraps.
  action: {
    alignSelf: 'flex-start',
    paddingVertical: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
});
