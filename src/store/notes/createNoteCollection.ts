import type { StoredCounts } from '@/types/userDataStore';

import { waitForAll } from '../persistence/concurrency';
import type { StorageEntry } from '../persistence/envelope';
import { DRAFT_KEY_PREFIX, NOTE_KEY_PREFIX, extractSectionIds } from '../persistence/storageKeys';
import {
  createDraftEntry,
  createNoteEntry,
  createRecoveryEntries,
  pinsEntry,
} from '../storageEntries';
import { createNoteUpdate, type NoteUpdate } from './createNoteCache';
import type { NoteDependencies } from './noteDependencies';

type KeyCounts = Pick<StoredCounts, 'noteCount' | 'draftCount' | 'recoveryCopyCount'>;

/** Operations on the notes and drafts of every section. */
export interface NoteCollection {
  /** Never rejects. */
  loadNotes: () => Promise<void>;
  countKeys: () => Promise<KeyCounts>;
  /** Also removes drafts, and the recovery copies of notes and drafts. */
  deleteAllNotes: () => Promise<void>;
}

export function createNoteCollection({
  persistence,
  noteCache,
  enqueueTask,
}: NoteDependencies): NoteCollection {
  async function readNote(sectionId: string): Promise<NoteUpdate> {
    return createNoteUpdate(sectionId, await persistence.readEntry(createNoteEntry(sectionId)));
  }

  async function loadNotes(): Promise<void> {
    const keys = await persistence.listKeys().catch(() => null);
    if (keys === null) {
      noteCache.reportListingFailure();
      return;
    }
    const sectionIds = extractSectionIds(keys, NOTE_KEY_PREFIX);
    noteCache.updateAllNotes(await Promise.all(sectionIds.map(readNote)));
  }

  async function countRemovableEntries(entries: StorageEntry<unknown>[]): Promise<number> {
    const results = await Promise.all(entries.map(persistence.readEntry));
    return results.filter(({ status }) => status !== 'newerVersion').length;
  }

  async function countKeys(): Promise<KeyCounts> {
    const keys = await persistence.listKeys();
    const noteEntries = extractSectionIds(keys, NOTE_KEY_PREFIX).map(createNoteEntry);
    const noteResults = await Promise.all(noteEntries.map(persistence.readEntry));
    return {
      noteCount: noteResults.filter(
        ({ status, data }) => data?.note || status === 'corrupt' || status === 'readFailed',
      ).length,
      draftCount: await countRemovableEntries(listDraftEntries(keys)),
      recoveryCopyCount: await countRemovableEntries([
        ...listNoteRecoveryEntries(keys),
        ...createRecoveryEntries(keys, pinsEntry.key),
      ]),
    };
  }

  async function deleteAllNotes(): Promise<void> {
    const keys = await persistence.listKeys();
    // Notes go last: without its note's `staleDraftId`, a stale draft would be offered again.
    const dependentEntries = [...listDraftEntries(keys), ...listNoteRecoveryEntries(keys)];
    await waitForAll(dependentEntries.map(persistence.purgeEntry));

    const sectionIds = extractSectionIds(keys, NOTE_KEY_PREFIX);
    const removedSectionIds = new Set<string>();
    try {
      await waitForAll(
        sectionIds.map(async (sectionId) => {
          const isRemoved = await persistence.purgeEntry(createNoteEntry(sectionId));
          if (isRemoved) removedSectionIds.add(sectionId);
        }),
      );
    } finally {
      const updates = sectionIds.map((sectionId) =>
        removedSectionIds.has(sectionId)
          ? { sectionId, note: null, isUnreadable: false }
          : readNote(sectionId),
      );
      noteCache.updateAllNotes(await Promise.all(updates));
    }
  }

  return {
    loadNotes: () => enqueueTask(loadNotes),
    countKeys: () => enqueueTask(countKeys),
    deleteAllNotes: () => enqueueTask(deleteAllNotes),
  };
}

function listDraftEntries(keys: string[]): StorageEntry<unknown>[] {
  return extractSectionIds(keys, DRAFT_KEY_PREFIX).map(createDraftEntry);
}

function listNoteRecoveryEntries(keys: string[]): StorageEntry<unknown>[] {
  return [NOTE_KEY_PREFIX, DRAFT_KEY_PREFIX].flatMap((prefix) =>
    createRecoveryEntries(keys, prefix),
  );
}
