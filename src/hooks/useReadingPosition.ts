import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppBackground } from './useAppBackground';
import { useSaveErrorToast } from './useSaveErrorToast';
import { useTimeout } from './useTimeout';
import { useUserDataActions } from './useUserData';

const SCROLL_IDLE_MS = 250;

/**
 * Returns a listener for the page's `scrollFraction`. While the screen is focused, the position is
 * saved when scrolling stops, when the app goes to the background, and on leaving.
 */
export function useReadingPosition(
  sectionId: string,
): (scrollFraction: number, isAtTop: boolean) => void {
  const { saveReadingPosition } = useUserDataActions();
  const showSaveError = useSaveErrorToast();
  const isFocused = useIsFocused();
  const { startTimeout, cancelTimeout } = useTimeout(SCROLL_IDLE_MS);
  // Null until the page is measured, so leaving at once does not reset a stored position.
  const progressRef = useRef<{ scrollFraction: number; isAtTop: boolean }>(null);

  function savePosition(): void {
    cancelTimeout();
    if (progressRef.current === null) return;
    const { scrollFraction, isAtTop } = progressRef.current;
    saveReadingPosition(sectionId, scrollFraction, isAtTop).catch(showSaveError);
  }

  const handleFocusChange = useEffectEvent(savePosition);
  useEffect(() => {
    if (!isFocused) return;
    handleFocusChange();
    return () => handleFocusChange();
  }, [isFocused]);

  useAppBackground(() => {
    if (isFocused) savePosition();
  });

  return (scrollFraction, isAtTop) => {
    progressRef.current = { scrollFraction, isAtTop };
    cancelTimeout();
    if (isFocused) startTimeout(savePosition);
  };
}
