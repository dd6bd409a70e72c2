import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Storage } from 'expo-sqlite/kv-store';
import { AccessibilityInfo, BackHandler, Share } from 'react-native';

import { CONSTITUTION_SECTION_COUNT } from '@/services/content/checkIntegrity';
import type { ScreenReader, Services, UserStore } from '@/types/services';

const userStore: UserStore = {
  get: (key) => Storage.getItem(key),
  set: (key, value) => Storage.setItem(key, value),
  remove: (key) => Storage.removeItem(key),
  listKeys: () => Storage.getAllKeys(),
};

const screenReader: ScreenReader = {
  observeEnabled: (listener) => {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
};

export const deviceServices: Services = {
  loadContent: () => ({
    asset: require('../../../assets/content/constitution.json'),
    expectedSectionCount: CONSTITUTION_SECTION_COUNT,
  }),
  userStore,
  copyText: async (text) => {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  generateId: randomUUID,
  screenReader,
  interceptBackButton: (handler) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
  hideSplashScreen: SplashScreen.hide,
};
