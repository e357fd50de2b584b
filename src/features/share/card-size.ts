import { useWindowDimensions } from 'react-native';

import type { PixelSize } from '../../services';
import { SCREEN_MARGIN } from '../../ui/theme';

export const IMAGE_SIZE: PixelSize = { width: 1080, height: 1350 };

/** The size of a card in card units, in which its drawings and text are specified. */
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 450;

const MAXIMUM_WIDTH_POINTS = 440;
/** At 4:5, a width that is a multiple of 4 has a whole height, so the capture has no blank edge. */
const WIDTH_STEP_POINTS = 4;

/** Returns the number of points per card unit. */
export function useCardScale(): number {
  const availableWidth = Math.min(
    useWindowDimensions().width - 2 * SCREEN_MARGIN,
    MAXIMUM_WIDTH_POINTS,
  );
  return (availableWidth - (availableWidth % WIDTH_STEP_POINTS)) / CARD_WIDTH;
}
