import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePresence } from '@/hooks/usePresence';

interface FadeProps extends Pick<ViewProps, 'children' | 'style'> {
  isVisible: boolean;
}

/** Stops taking touches as soon as it starts to fade out, and unmounts its children afterwards. */
export function Fade({ isVisible, style, children }: FadeProps): ReactNode {
  const { isMounted, progress } = usePresence(isVisible);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  if (!isMounted) return null;
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[style, isVisible ? styles.visible : styles.hidden, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  visible: { pointerEvents: 'auto' },
  hidden: { pointerEvents: 'none' },
});
