import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect } from 'react';

import { AppThemeProvider } from '@/components/root/AppThemeProvider';
import { useServices } from '@/hooks/useServices';

import { ErrorScreen } from './ErrorScreen';

/** Renders outside the root layout's providers, possibly while the splash screen is up. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { hideSplashScreen } = useServices();

  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <AppThemeProvider preference="system">
      <ErrorScreen
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your notes and pins are safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </AppThemeProvider>
  );
}
