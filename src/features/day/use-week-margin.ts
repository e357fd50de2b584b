import { useWindowDimensions } from 'react-native';

import { MINIMUM_TOUCH_SIZE, SCREEN_MARGIN } from '../../ui/theme';

export const DAYS_PER_WEEK = 7;

/** Returns the horizontal margin, zero or negative, with which seven touch targets fit in a row. */
export function useWeekMargin(): number {
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  return Math.min(0, (contentWidth - DAYS_PER_WEEK * MINIMUM_TOUCH_SIZE) / 2);
}
