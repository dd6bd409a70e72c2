import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { UnreadableContentScreen } from '@/components/errors/UnreadableContentScreen';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { ConstitutionContext } from '@/hooks/useConstitution';
import { SearchIndexContext } from '@/hooks/useSearchIndex';
import { useStartup } from '@/hooks/useStartup';
import { UserDataContext } from '@/hooks/useUserData';

import { AppThemeProvider } from './AppThemeProvider';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const { content, userDataStore, isReady } = useStartup();
  const themePreference = useStore(userDataStore.state, (state) => state.settings.theme);
  if (!isReady) return null;

  return (
    <AppThemeProvider preference={themePreference}>
      {content ? (
        <ConstitutionContext value={content.constitution}>
          <SearchIndexContext value={content.searchIndex}>
            <UserDataContext value={userDataStore}>
              <GestureHandlerRootView>
                <ToastProvider>{children}</ToastProvider>
              </GestureHandlerRootView>
            </UserDataContext>
          </SearchIndexContext>
        </ConstitutionContext>
      ) : (
        <UnreadableContentScreen />
      )}
    </AppThemeProvider>
  );
}
