import { startTransition, useEffect, useEffectEvent, useState } from 'react';

import { useSaveErrorToast } from './useSaveErrorToast';
import { useIsScreenReaderEnabled } from './useScreenReader';
import { useToast } from './useToast';
import { useUserData, useUserDataActions } from './useUserData';

interface FocusMode {
  isFocusMode: boolean;
  enterFocusMode: () => void;
  toggleFocusMode: () => void;
}

export function useFocusMode(): FocusMode {
  const [isRequested, setIsRequested] = useState(false);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const hasSeenFocusHint = useUserData((state) => state.settings.hasSeenFocusHint);
  const { updateSettings } = useUserDataActions();
  const { showToast } = useToast();
  const showSaveError = useSaveErrorToast();
  const isFocusMode = isRequested && !isScreenReaderEnabled;

  const showHintOnce = useEffectEvent(() => {
    if (hasSeenFocusHint) return;
    showToast('Tap the page to bring the controls back');
    updateSettings({ hasSeenFocusHint: true }).catch(showSaveError);
  });

  useEffect(() => {
    if (isFocusMode) showHintOnce();
  }, [isFocusMode]);

  return {
    isFocusMode,
    // A transition renders in slices, between the scroll events that requested it.
    enterFocusMode: () => startTransition(() => setIsRequested(true)),
    toggleFocusMode: () => setIsRequested((wasRequested) => !wasRequested),
  };
}
