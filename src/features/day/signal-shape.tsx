import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Signal } from '../../domain/timing/score';
import { useTheme } from '../../ui/theme';

/** A dot, a dash or a hollow diamond, so that signal can be read without its colour. */
export function SignalShape({ signal }: { signal: Signal }): ReactElement {
  const color = useTheme().colors[signal];
  return (
    <View
      style={[
        styles[signal],
        signal === 'care' ? { borderColor: color } : { backgroundColor: color },
      ]}
    />
  );
}

// With its margins, each shape occupies 12 × 12 points.
const styles = StyleSheet.create({
  supportive: { width: 8, height: 8, margin: 2, borderRadius: 4 },
  neutral: { width: 8, height: 2, marginHorizontal: 2, marginVertical: 5, borderRadius: 1 },
  care: { width: 8, height: 8, margin: 2, borderWidth: 1.5, transform: [{ rotate: '45deg' }] },
});
