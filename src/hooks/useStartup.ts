import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createConstitution } from '@/services/content/createConstitution';
import { createSearchIndex, type SearchIndex } from '@/services/search/createSearchIndex';
import { FONT_FAMILIES } from '@/services/theme/typography';
import { createUserDataStore, type UserDataStore } from '@/store/createUserDataStore';
import type { Constitution } from '@/types/content';
import type { Services } from '@/types/services';

import { useServices } from './useServices';

const FONT_FILES = {
  [FONT_FAMILIES.serif.regular]: Literata_400Regular,
  [FONT_FAMILIES.serif.strong]: Literata_600SemiBold,
  [FONT_FAMILIES.sans.regular]: Roboto_400Regular,
  [FONT_FAMILIES.sans.strong]: Roboto_500Medium,
};

interface AppResources {
  /** Null when the content asset is unreadable. */
  content: { constitution: Constitution; searchIndex: SearchIndex } | null;
  userDataStore: UserDataStore;
}

function readContent({ loadContent }: Services): AppResources['content'] {
  try {
    const constitution = createConstitution(loadContent());
    if (constitution.integrityErrors.length > 0) {
      console.error(`Content integrity check failed: ${constitution.integrityErrors.join('; ')}`);
    }
    return { constitution, searchIndex: createSearchIndex(constitution) };
  } catch (error) {
    console.error('Cannot read the content asset', error);
    return null;
  }
}

function createAppResources(services: Services): AppResources {
  const { userStore, generateId } = services;
  const content = readContent(services);
  const contentVersion = content?.constitution.contentVersion ?? '';
  return { content, userDataStore: createUserDataStore({ userStore, generateId, contentVersion }) };
}

/** Loads content, fonts and user data, and hides the splash screen once they are ready. */
export function useStartup(): AppResources & { isReady: boolean } {
  const services = useServices();
  const [{ content, userDataStore }] = useState(() => createAppResources(services));
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const hasUserData = useStore(userDataStore.state, (state) => state.isLoaded);
  const isReady = hasUserData && (hasFonts || fontError !== null);

  useEffect(() => {
    void userDataStore.actions.loadUserData();
  }, [userDataStore]);

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  return { content, userDataStore, isReady };
}
