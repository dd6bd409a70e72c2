import type { Services } from '@/types/services';

import { createTaskQueue, type EnqueueTask } from './concurrency';
import {
  FORMAT_VERSION,
  parseEnvelope,
  serializeEnvelope,
  type ReadResult,
  type StorageEntry,
} from './envelope';
import { formatRecoveryKey } from './storageKeys';

/** Exclusive access to one key. Changes reject if `status` is `readFailed` or `newerVersion`. */
export interface Transaction<Data> extends ReadResult<Data> {
  /** Null removes the key. A corrupt value always gets a recovery copy first. */
  writeData: (data: Data, options?: { forceRecoveryCopy: boolean }) => Promise<void>;
  /** Removes the key without a recovery copy. */
  purgeData: () => Promise<void>;
}

export interface Persistence {
  listKeys: () => Promise<string[]>;
  /** Reads the key and runs `task`, after every earlier transaction on that key has settled. */
  runTransaction: <Data, Result>(
    entry: StorageEntry<Data>,
    task: (transaction: Transaction<Data>) => Result | Promise<Result>,
  ) => Promise<Result>;
  /** Never rejects. */
  readEntry: <Data>(entry: StorageEntry<Data>) => Promise<ReadResult<Data>>;
  /** Removes the key without a recovery copy. Resolves to false if it skips a newer version. */
  purgeEntry: (entry: StorageEntry<unknown>) => Promise<boolean>;
}

export function createPersistence({
  userStore,
  generateId,
}: Pick<Services, 'userStore' | 'generateId'>): Persistence {
  const queuesByKey = new Map<string, EnqueueTask>();

  async function beginTransaction<Data>(entry: StorageEntry<Data>): Promise<Transaction<Data>> {
    const { key } = entry;
    let rawValue: string | null;
    try {
      rawValue = await userStore.get(key);
    } catch (cause) {
      return createReadOnlyTransaction(
        { status: 'readFailed', data: entry.defaultData },
        new Error(`Cannot change key "${key}": reading it failed`, { cause }),
      );
    }

    const result = parseEnvelope(entry, rawValue);
    if (result.status === 'newerVersion') {
      return createReadOnlyTransaction(
        result,
        new Error(`Cannot change key "${key}": its version is newer than ${FORMAT_VERSION}`),
      );
    }

    return {
      ...result,
      writeData: async (data, options) => {
        if (rawValue !== null && (result.status === 'corrupt' || options?.forceRecoveryCopy)) {
          await userStore.set(formatRecoveryKey(key, generateId()), rawValue);
        }
        await (data === null ? userStore.remove(key) : userStore.set(key, serializeEnvelope(data)));
      },
      purgeData: () => userStore.remove(key),
    };
  }

  const runTransaction: Persistence['runTransaction'] = (entry, task) => {
    const enqueueTask = queuesByKey.get(entry.key) ?? createTaskQueue();
    queuesByKey.set(entry.key, enqueueTask);
    return enqueueTask(async () => task(await beginTransaction(entry)));
  };

  return {
    listKeys: () => userStore.listKeys(),
    runTransaction,
    readEntry: (entry) => runTransaction(entry, ({ status, data }) => ({ status, data })),
    purgeEntry: (entry) =>
      runTransaction(entry, async ({ status, purgeData }) => {
        if (status === 'newerVersion') return false;
        await purgeData();
        return true;
      }),
  };
}

function createReadOnlyTransaction<Data>(
  result: ReadResult<Data>,
  error: Error,
): Transaction<Data> {
  const rejectChange = (): Promise<void> => Promise.reject(error);
  return { ...result, writeData: rejectChange, purgeData: rejectChange };
}
