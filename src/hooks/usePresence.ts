import { useEffect, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/services/theme/metrics';

/** `withTiming` skips the animation when the system requests reduced motion. */
export const MOTION_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface Presence {
  /** Stays true during the exit animation. */
  isMounted: boolean;
  /** 0 when hidden, 1 when fully visible. */
  progress: SharedValue<number>;
}

export function usePresence(isVisible: boolean): Presence {
  const [isMounted, setIsMounted] = useState(isVisible);
  const progress = useSharedValue(isVisible ? 1 : 0);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    progress.set(withTiming(isVisible ? 1 : 0, MOTION_TIMING));
    if (isVisible) return;
    const timeoutId = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isMounted, isVisible, progress]);

  return { isMounted, progress };
}
