import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from './theme';

const TILE_SIZE = 12;
/** The tile's diagonal, and the corners of the two neighbouring stripes. */
const STRIPE_PATH = 'M0 12L12 0M-3 3L3-3M9 15L15 9';

/** Fills its parent with the diagonal stripes that mark an inauspicious period. */
export const Hatching = memo(function Hatching(): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path d={STRIPE_PATH} stroke={colors.care} strokeOpacity={0.2} strokeWidth={4} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});
