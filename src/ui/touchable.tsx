import { createContext, type ReactElement, useContext } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MINIMUM_TOUCH_SIZE } from './theme';

export const HapticContext = createContext<(() => void) | null>(null);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  onPress(): void;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a required label, the minimum touch size and a pressed state. */
export function Touchable({
  onPress,
  hasHaptic = false,
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const playHaptic = useContext(HapticContext);

  function handlePress(): void {
    if (hasHaptic) {
      playHaptic?.();
    }
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: MINIMUM_TOUCH_SIZE, minWidth: MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
