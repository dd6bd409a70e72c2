import type { Persistence } from '../persistence/createPersistence';
import type { ReadResult } from '../persistence/envelope';
import type { DraftRecord } from '../schemas';
import { createDraftEntry } from '../storageEntries';

/** A draft is seen once the editor loads or writes it. An unseen one gets a recovery copy. */
export interface DraftRepository {
  getSeenDraftId: (sectionId: string) => string | null;
  /** Never rejects. */
  loadDraft: (sectionId: string) => Promise<ReadResult<DraftRecord | null>>;
  writeDraft: (sectionId: string, noteId: string | null, body: string) => Promise<void>;
  removeDraft: (sectionId: string) => Promise<void>;
}

export function createDraftRepository(
  persistence: Persistence,
  generateId: () => string,
): DraftRepository {
  const seenDraftIds = new Map<string, string | undefined>();

  function replaceRecord(sectionId: string, record: DraftRecord | null): Promise<void> {
    return persistence.runTransaction(
      createDraftEntry(sectionId),
      async ({ status, data, writeData }) => {
        if (record !== null || status !== 'missing') {
          await writeData(record, { forceRecoveryCopy: data?.id !== seenDraftIds.get(sectionId) });
        }
        seenDraftIds.set(sectionId, record?.id);
      },
    );
  }

  return {
    getSeenDraftId: (sectionId) => seenDraftIds.get(sectionId) ?? null,
    loadDraft: async (sectionId) => {
      const result = await persistence.readEntry(createDraftEntry(sectionId));
      seenDraftIds.set(sectionId, result.data?.id);
      return result;
    },
    writeDraft: (sectionId, noteId, body) =>
      replaceRecord(sectionId, {
        id: generateId(),
        draft: { sectionId, noteId, body, savedAt: new Date().toISOString() },
      }),
    removeDraft: (sectionId) => replaceRecord(sectionId, null),
  };
}
