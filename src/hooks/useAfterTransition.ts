import { useEffect, useEffectEvent } from 'react';

import { MOTION_DURATION_MS } from '@/services/theme/metrics';

/** Runs `callback` once, after the entrance animation that the work could otherwise stall. */
export function useAfterTransition(callback: () => void): void {
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    const timeoutId = setTimeout(() => runCallback(), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
}
