import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/services/theme/metrics';

/** Covers a view that has just appeared, so the second tap of a double tap cannot act on it. */
export function DoubleTapBlocker(): ReactNode {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    isBlocking && (
      <View testID="double-tap-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
