import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Distances are in points. */
const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 64;
/** The release velocity counts for this long, so that a short flick completes a swipe. */
const PROJECTION_SECONDS = 0.1;
/** The content moves by this fraction of the drag. */
const DRAG_RATIO = 0.3;

interface SwipeAreaProps {
  /** step is 1 for a swipe to the left, and -1 for a swipe to the right. */
  onSwipe(step: number): void;
  testId: string;
  isFlexible?: boolean;
  children: ReactNode;
}

/** Reports horizontal swipes, and leaves vertical drags to a scroll view. */
export function SwipeArea({ onSwipe, testId, isFlexible, children }: SwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offset.set(translationX * DRAG_RATIO);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedDistance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(projectedDistance) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(projectedDistance));
      }
      offset.set(withTiming(0, { duration: 180 }));
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[isFlexible && styles.flexible, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
