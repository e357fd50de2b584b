import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { type ScrollView, useWindowDimensions, type View } from 'react-native';

import type { CivilDate } from '../../domain/time/civil-date';

/** The space left above the current row, as a fraction of the window's height. */
const TOP_MARGIN_RATIO = 0.17;

interface HoraScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the first child of the scroll view, from which offsets are measured. */
  originRef: RefObject<View | null>;
  scrollToAnchor(anchor: View): void;
}

/** Scrolls to the top when date changes, unless date has the current hora, whose row scrolls. */
export function useHoraScroll(date: CivilDate, hasCurrentHora: boolean): HoraScroll {
  const { height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const originRef = useRef<View>(null);

  useEffect(() => {
    if (!hasCurrentHora) {
      scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [date, hasCurrentHora]);

  const scrollToAnchor = useCallback(
    (anchor: View) => {
      originRef.current?.measureInWindow((_originX, originY) => {
        anchor.measureInWindow((_anchorX, anchorY) => {
          const y = Math.max(0, anchorY - originY - height * TOP_MARGIN_RATIO);
          scrollViewRef.current?.scrollTo({ y, animated: false });
        });
      });
    },
    [height],
  );

  return { scrollViewRef, originRef, scrollToAnchor };
}
