import { type Href, router, useNavigation } from 'expo-router';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/services/theme/metrics';

interface AppNavigation {
  pushRoute: (href: Href) => void;
  goBack: () => void;
  goHome: () => void;
}

/** A link that arrives during start-up opens its screen with no screen under it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Navigation in which a double tap has the effect of one tap. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const lastRequestTimeRef = useRef(0);

  function requestNavigation(dispatchAction: () => void): void {
    // The router queues actions, so the screen is still focused just after the first request.
    const isRepeat = Math.abs(Date.now() - lastRequestTimeRef.current) < DOUBLE_TAP_INTERVAL_MS;
    if (isRepeat || !navigation.isFocused()) return;
    lastRequestTimeRef.current = Date.now();
    Keyboard.dismiss();
    dispatchAction();
  }

  return {
    pushRoute: (href) => requestNavigation(() => router.push(href)),
    goBack: () => requestNavigation(leaveScreen),
    goHome: () => requestNavigation(() => router.dismissTo('/')),
  };
}
