import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Handles Android's back button while `isEnabled` is true and the screen is focused. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { interceptBackButton } = useServices();
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (isEnabled && isFocused) return interceptBackButton(() => handlePress());
  }, [interceptBackButton, isEnabled, isFocused]);
}
