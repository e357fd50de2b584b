import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from './text';

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
