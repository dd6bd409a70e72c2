import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getAdjustableProps } from '@/components/ui/getAdjustableProps';
import { type SliderCallbacks, useSliderGesture } from '@/hooks/useSliderGesture';
import { useTheme } from '@/hooks/useTheme';
import { formatShortCitation } from '@/services/citation/formatCitation';
import { MIN_TOUCH_TARGET } from '@/services/theme/metrics';
import type { Section } from '@/types/content';

const THUMB_RADIUS = 10;

interface SectionSliderProps extends SliderCallbacks {
  section: Section;
  maxPosition: number;
  /** Called when a screen reader adjusts the slider. */
  onStep: (position: number) => void;
}

export function SectionSlider({
  section,
  maxPosition,
  onDrag,
  onRelease,
  onStep,
}: SectionSliderProps): ReactNode {
  const { colors } = useTheme();
  const { position } = section;
  const [trackWidth, setTrackWidth] = useState(0);
  const { gesture, thumbPosition } = useSliderGesture({
    position,
    maxPosition,
    trackWidth,
    trackInset: THUMB_RADIUS,
    onDrag,
    onRelease,
  });
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: thumbPosition.get() / maxPosition }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (thumbPosition.get() / maxPosition) * trackWidth }],
  }));
  const adjustableProps = getAdjustableProps({
    label: 'Section',
    value: position,
    maxValue: maxPosition,
    valueText: formatShortCitation(section),
    onChange: onStep,
  });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          {...adjustableProps}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width - 2 * THUMB_RADIUS)}
          style={styles.touchArea}
        >
          <View style={[styles.track, { backgroundColor: colors.border }]}>
            <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, fillStyle]} />
          </View>
          <Animated.View
            testID="slider-thumb"
            style={[styles.thumb, { backgroundColor: colors.primary }, thumbStyle]}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  touchArea: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 4, marginHorizontal: THUMB_RADIUS, borderRadius: 2, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
  thumb: {
    position: 'absolute',
    left: 0,
    width: 2 * THUMB_RADIUS,
    height: 2 * THUMB_RADIUS,
    borderRadius: THUMB_RADIUS,
  },
});
