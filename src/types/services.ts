import type { LoadedContent } from './content';

/** Key-value storage for user data. Each call rejects when the operation fails. */
export interface UserStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  listKeys: () => Promise<string[]>;
}

export type Unsubscribe = () => void;

export interface ScreenReader {
  /** Calls `listener` with the current state, and again on each change. */
  observeEnabled: (listener: (isEnabled: boolean) => void) => Unsubscribe;
  announceMessage: (message: string) => void;
}

export interface Services {
  /** Throws when the content asset cannot be read. */
  loadContent: () => LoadedContent;
  userStore: UserStore;
  copyText: (text: string) => Promise<void>;
  /** Resolves when the share sheet closes, whether or not the user shared. */
  shareText: (text: string) => Promise<void>;
  generateId: () => string;
  screenReader: ScreenReader;
  /** Routes Android's back button to `handler` instead of the navigator. */
  interceptBackButton: (handler: () => void) => Unsubscribe;
  hideSplashScreen: () => void;
}
