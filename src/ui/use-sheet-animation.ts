import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
/** Distances are in points. */
const ENTRY_DISTANCE = 56;
const DISMISS_DISTANCE = 80;

interface SheetAnimation {
  dragGesture: PanGesture;
  panelStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
}

/** Animates a sheet's entry and its drag to dismiss. withTiming honours Reduce Motion. */
export function useSheetAnimation(onDismiss: () => void): SheetAnimation {
  const entryProgress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    entryProgress.set(withTiming(1, TIMING));
  }, [entryProgress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      dragDistance.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      }
      dragDistance.set(withTiming(0, TIMING));
    });

  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_DISTANCE + dragDistance.get() }],
  }));
  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: entryProgress.get() }));

  return { dragGesture, panelStyle, scrimStyle };
}
