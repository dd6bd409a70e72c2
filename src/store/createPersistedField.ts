import { waitForAll } from './persistence/concurrency';
import type { Persistence } from './persistence/createPersistence';
import { isUnreadable, type StorageEntry } from './persistence/envelope';
import { createRecoveryEntries } from './storageEntries';

/** A state field that mirrors one storage key. */
export interface PersistedField<Data> {
  /** Never rejects. */
  loadData: () => Promise<void>;
  /** `computeData` receives the stored data, which the state lacks after a failed read. */
  updateData: (computeData: (storedData: Data) => Data) => Promise<Data>;
  /** Removes the key and its recovery copies. A newer version rejects, unless it is skipped. */
  clearData: (options?: { skipNewerVersion: boolean }) => Promise<void>;
}

/** `publishData` runs inside the key's transaction, so the state changes in storage order. */
export function createPersistedField<Data>(
  persistence: Persistence,
  entry: StorageEntry<Data>,
  publishData: (data: Data, hasUnreadableData: boolean) => void,
): PersistedField<Data> {
  return {
    loadData: () =>
      persistence.runTransaction(entry, ({ status, data }) =>
        publishData(data, isUnreadable(status)),
      ),

    updateData: (computeData) =>
      persistence.runTransaction(entry, async ({ data, writeData }) => {
        const nextData = computeData(data);
        await writeData(nextData);
        publishData(nextData, false);
        return nextData;
      }),

    clearData: (options) =>
      persistence.runTransaction(entry, async ({ status, purgeData }) => {
        // Copies go first: after a failure, the data is still on screen and can be cleared again.
        const recoveryEntries = createRecoveryEntries(await persistence.listKeys(), entry.key);
        await waitForAll(recoveryEntries.map(persistence.purgeEntry));
        if (status === 'newerVersion' && options?.skipNewerVersion) return;
        await purgeData();
        publishData(entry.defaultData, false);
      }),
  };
}
