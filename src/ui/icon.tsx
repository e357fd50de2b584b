import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ThemeColor, useTheme } from './theme';

interface IconProps {
  source: LucideIcon;
  size?: number;
  color?: ThemeColor;
}

export const Icon = memo(function Icon({
  source: Source,
  size = 18,
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
});
