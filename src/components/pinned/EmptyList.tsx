import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';

export function EmptyList(props: Omit<EmptyStateProps, 'action'>): ReactNode {
  return (
    <EmptyState
      {...props}
      action={{ label: 'Browse Articles', onPress: () => router.navigate('/') }}
    />
  );
}
