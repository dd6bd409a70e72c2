import { useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The largest top inset seen at the current window width. Hiding the status bar can reduce the
 * inset, which would move the text.
 */
export function useStableTopInset(): number {
  const { top } = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const [largest, setLargest] = useState({ top, width });
  if (width !== largest.width || top > largest.top) setLargest({ top, width });
  return largest.top;
}
