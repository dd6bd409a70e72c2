import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Includes iOS's `inactive` state, from which the app switcher can terminate the process. */
export function useAppBackground(onBackground: () => void): void {
  const handleBackground = useEffectEvent(onBackground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleBackground();
    });
    return () => subscription.remove();
  }, []);
}
