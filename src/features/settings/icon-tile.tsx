import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { SPACING, type ThemeColor, useTheme } from '../../ui/theme';

/** An icon on a rounded square tinted with its colour. */
export function IconTile({ icon, color }: { icon: LucideIcon; color: ThemeColor }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: `${colors[color]}24` }]}>
      <Icon source={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.sm, borderRadius: 10 },
});
