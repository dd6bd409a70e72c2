import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSaveErrorToast } from './useSaveErrorToast';
import { useUserDataActions } from './useUserData';

const MIN_READING_TIME_MS = 3000;

/** Adds the section to the recent list once it has been on screen long enough. */
export function useRecentRead(sectionId: string): void {
  const { recordRecentRead } = useUserDataActions();
  const showSaveError = useSaveErrorToast();
  const isFocused = useIsFocused();
  const recordSection = useEffectEvent(() => {
    recordRecentRead(sectionId).catch(showSaveError);
  });

  useEffect(() => {
    if (!isFocused) return;
    const timeoutId = setTimeout(() => recordSection(), MIN_READING_TIME_MS);
    return () => clearTimeout(timeoutId);
  }, [isFocused, sectionId]);
}
