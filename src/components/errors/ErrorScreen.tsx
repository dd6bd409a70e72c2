import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/hooks/useTheme';

/** Replaces the navigator, which otherwise controls the status bar. */
export function ErrorScreen(props: EmptyStateProps): ReactNode {
  const { statusBarStyle } = useTheme();
  return (
    <Screen>
      <StatusBar style={statusBarStyle} />
      <EmptyState {...props} />
    </Screen>
  );
}
