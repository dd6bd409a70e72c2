import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/types/services';
import type { UserDataActions, UserDataState } from '@/types/userDataStore';

import { createHistoryActions } from './createHistoryActions';
import { createPersistedField } from './createPersistedField';
import { createPinActions } from './createPinActions';
import { createNoteActions } from './notes/createNoteActions';
import { createNoteCache } from './notes/createNoteCache';
import { createNoteCollection } from './notes/createNoteCollection';
import type { NoteDependencies } from './notes/noteDependencies';
import { createTaskQueue, waitForAll } from './persistence/concurrency';
import { createPersistence, type Persistence } from './persistence/createPersistence';
import type { StorageEntry } from './persistence/envelope';
import {
  createSettingsEntry,
  pinsEntry,
  readingPositionEntry,
  recentReadsEntry,
  recentSearchesEntry,
} from './storageEntries';

export interface UserDataStore {
  state: StoreApi<UserDataState>;
  actions: UserDataActions;
}

interface UserDataStoreOptions extends Pick<Services, 'userStore' | 'generateId'> {
  contentVersion: string;
}

export function createUserDataStore({
  userStore,
  generateId,
  contentVersion,
}: UserDataStoreOptions): UserDataStore {
  const persistence = createPersistence({ userStore, generateId });
  const settingsEntry = createSettingsEntry(contentVersion);
  const state = createStore<UserDataState>(() => ({
    isLoaded: false,
    hasLoadedNotes: false,
    settings: settingsEntry.defaultData,
    pins: pinsEntry.defaultData,
    notes: new Map(),
    recentReads: recentReadsEntry.defaultData,
    readingPosition: readingPositionEntry.defaultData,
    recentSearches: recentSearchesEntry.defaultData,
    unreadableNoteCount: 0,
    hasUnreadablePins: false,
  }));

  const fields = {
    settings: createPersistedField(persistence, settingsEntry, (settings) =>
      state.setState({ settings }),
    ),
    pins: createPersistedField(persistence, pinsEntry, (pins, hasUnreadablePins) =>
      state.setState({ pins, hasUnreadablePins }),
    ),
    recentReads: createPersistedField(persistence, recentReadsEntry, (recentReads) =>
      state.setState({ recentReads }),
    ),
    readingPosition: createPersistedField(persistence, readingPositionEntry, (readingPosition) =>
      state.setState({ readingPosition }),
    ),
    recentSearches: createPersistedField(persistence, recentSearchesEntry, (recentSearches) =>
      state.setState({ recentSearches }),
    ),
  };

  const noteDependencies: NoteDependencies = {
    persistence,
    noteCache: createNoteCache(state),
    enqueueTask: createTaskQueue(),
    generateId,
  };
  const noteCollection = createNoteCollection(noteDependencies);

  const actions: UserDataActions = {
    ...createPinActions(state, fields.pins),
    ...createNoteActions(noteDependencies),
    ...createHistoryActions(fields),
    loadUserData: async () => {
      await Promise.all(Object.values(fields).map((field) => field.loadData()));
      state.setState({ isLoaded: true });
      await noteCollection.loadNotes();
    },
    updateSettings: async (changes) => {
      await fields.settings.updateData((settings) => ({ ...settings, ...changes, contentVersion }));
    },
    countStoredData: async () => ({
      ...(await noteCollection.countKeys()),
      pinCount: await countListItems(persistence, pinsEntry),
      recentReadCount: await countListItems(persistence, recentReadsEntry),
      recentSearchCount: await countListItems(persistence, recentSearchesEntry),
    }),
    deleteAllNotesAndPins: () =>
      waitForAll([
        noteCollection.deleteAllNotes(),
        fields.pins.clearData({ skipNewerVersion: true }),
      ]),
  };

  return { state, actions };
}

/** Rejects after a failed read, so that a confirmation never understates what it removes. */
async function countListItems(
  persistence: Persistence,
  entry: StorageEntry<readonly unknown[]>,
): Promise<number> {
  const { status, data } = await persistence.readEntry(entry);
  if (status === 'readFailed') {
    throw new Error(`Cannot count key "${entry.key}": reading it failed`);
  }
  return data.length;
}
