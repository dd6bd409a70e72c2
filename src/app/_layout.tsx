import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppProviders } from '@/components/root/AppProviders';
import { StackScreenLayout } from '@/components/root/StackScreenLayout';
import { useTheme } from '@/hooks/useTheme';

export { CrashScreen as ErrorBoundary } from '@/components/errors/CrashScreen';

/** Puts the tabs under a screen that a link opens, so Back leads to Articles. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}

function RootStack(): ReactNode {
  const { statusBarStyle } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        // On iOS the top screen's options control the status bar, and `StatusBar` is ignored.
        statusBarStyle,
      }}
    >
      <Stack.Screen name="(tabs)" />
      {/* The full-screen back gesture of iOS 26 would conflict with the page swipe. */}
      <Stack.Screen name="reader/[sectionId]" options={{ fullScreenGestureEnabled: false }} />
      <Stack.Screen name="note/[sectionId]" options={{ presentation: 'modal' }} />
    </Stack>
  );
}
