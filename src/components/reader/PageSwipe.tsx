import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHorizontalPan } from '@/hooks/useHorizontalPan';
import { MOTION_TIMING } from '@/hooks/usePresence';
import { isSwipeComplete } from '@/services/gestures/isSwipeComplete';

/** The share of the finger's travel that the page follows. */
const DRAG_RATIO = 0.4;
/** Leaves the left edge to the system's back gesture. */
const HIT_SLOP = { left: -24 };

export type PageDirection = -1 | 1;

interface PageSwipeProps {
  onSwipe: (direction: PageDirection) => void;
  children: ReactNode;
}

export function PageSwipe({ onSwipe, children }: PageSwipeProps): ReactNode {
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const gesture = useHorizontalPan({
    testID: 'page-swipe',
    activeOffsetX: [-20, 20],
    hitSlop: HIT_SLOP,
    onUpdate: (event) => {
      'worklet';
      offsetX.set(event.translationX * DRAG_RATIO);
    },
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      'worklet';
      offsetX.set(withTiming(0, MOTION_TIMING));
      if (canceled) return;
      if (isSwipeComplete(-translationX, -velocityX)) scheduleOnRN(onSwipe, 1);
      if (isSwipeComplete(translationX, velocityX)) scheduleOnRN(onSwipe, -1);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.page, slideStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
});
