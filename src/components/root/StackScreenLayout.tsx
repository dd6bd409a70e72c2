import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { DoubleTapBlocker } from '@/components/ui/DoubleTapBlocker';

export function StackScreenLayout({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <DoubleTapBlocker />}
    </>
  );
}
