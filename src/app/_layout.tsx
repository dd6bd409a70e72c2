import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppProviders } from '@/components/root/AppProviders';

export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';

/** Puts the tabs under a screen that a link opens, so Back leads to Articles. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <AppProviders>
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="(tabs)" />
        {/* The full-screen back gesture of iOS 26 would conflict with the page swipe. */}
        <Stack.Screen name="reader/[sectionId]" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="note/[sectionId]" options={{ presentation: 'modal' }} />
      </Stack>
    </AppProviders>
  );
}
