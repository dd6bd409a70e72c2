import type { Services, Unsubscribe, UserStore } from '@/types/services';

const localStorageUserStore: UserStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
  listKeys: async () => Object.keys(localStorage),
};

function interceptEscapeKey(handler: () => void): Unsubscribe {
  const handleKeyUp = (event: KeyboardEvent): void => {
    if (event.key === 'Escape') handler();
  };
  window.addEventListener('keyup', handleKeyUp);
  return () => window.removeEventListener('keyup', handleKeyUp);
}

/** Replacements for the device services that a browser does not have. */
export const browserStandIns: Partial<Services> = {
  userStore: localStorageUserStore,
  shareText: async (text) => window.alert(text),
  interceptBackButton: interceptEscapeKey,
  // react-native-web always reports a screen reader, which would disable Focus mode.
  screenReader: { observeEnabled: () => () => {}, announceMessage: () => {} },
};
