import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

export const PROGRESS_MARKER_HEIGHT = 3;

export function ProgressMarker({
  scrollFraction,
}: {
  scrollFraction: SharedValue<number>;
}): ReactNode {
  const { colors } = useTheme();
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scrollFraction.get() }] }));
  return (
    <Animated.View
      testID="progress-marker"
      style={[styles.marker, { backgroundColor: colors.accent }, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  marker: { height: PROGRESS_MARKER_HEIGHT, transformOrigin: 'left' },
});
