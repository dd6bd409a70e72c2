import type { Note } from '@/types/userData';
import type { NoteEditorData, UserDataActions } from '@/types/userDataStore';

import { MAX_NOTE_LENGTH, countCharacters } from '../noteLength';
import { isUnreadable } from '../persistence/envelope';
import type { NoteRecord } from '../schemas';
import { createNoteEntry } from '../storageEntries';
import { createDraftRepository } from './createDraftRepository';
import { createNoteUpdate } from './createNoteCache';
import type { NoteDependencies } from './noteDependencies';
import { hasUnsavedChanges } from './noteEditing';
import { UnseenNoteError } from './UnseenNoteError';

type NoteActions = Pick<
  UserDataActions,
  'loadNoteEditorData' | 'saveNote' | 'deleteNote' | 'saveDraft' | 'discardDraft'
>;

export function createNoteActions({
  persistence,
  noteCache,
  enqueueTask,
  generateId,
}: NoteDependencies): NoteActions {
  const drafts = createDraftRepository(persistence, generateId);
  // An editor that opened without a note has not seen one that reaches the cache afterwards.
  const emptyEditorSectionIds = new Set<string>();

  async function loadNoteEditorData(sectionId: string): Promise<NoteEditorData> {
    const [noteResult, draftResult] = await Promise.all([
      persistence.readEntry(createNoteEntry(sectionId)),
      drafts.loadDraft(sectionId),
    ]);
    // A failed read does not show that a note exists, so it must not raise `unreadableNoteCount`.
    if (noteResult.status !== 'readFailed') {
      noteCache.updateNote(createNoteUpdate(sectionId, noteResult));
    }
    const note = noteCache.getNote(sectionId);
    if (note) emptyEditorSectionIds.delete(sectionId);
    else emptyEditorSectionIds.add(sectionId);

    const draftRecord = draftResult.data;
    const hasUnsavedDraft =
      draftRecord !== null &&
      draftRecord.id !== noteResult.data?.staleDraftId &&
      draftRecord.draft.body !== note?.body;
    return {
      note,
      draft: hasUnsavedDraft ? draftRecord.draft : null,
      hasUnreadableData: isUnreadable(noteResult.status) || isUnreadable(draftResult.status),
    };
  }

  function getSeenNote(sectionId: string): Note | null {
    return emptyEditorSectionIds.has(sectionId) ? null : noteCache.getNote(sectionId);
  }

  function assertNoteWasSeen(storedNote: Note): void {
    const { sectionId } = storedNote;
    if (getSeenNote(sectionId)) return;
    emptyEditorSectionIds.add(sectionId);
    noteCache.updateNote({ sectionId, note: storedNote, isUnreadable: false });
    throw new UnseenNoteError(sectionId);
  }

  function replaceNote(
    sectionId: string,
    computeNote: (storedNote: Note | null) => Note | null,
  ): Promise<NoteRecord | null> {
    return persistence.runTransaction(createNoteEntry(sectionId), async ({ data, writeData }) => {
      const storedNote = data?.note ?? null;
      if (storedNote) assertNoteWasSeen(storedNote);
      const note = computeNote(storedNote);
      const staleDraftId = drafts.getSeenDraftId(sectionId) ?? data?.staleDraftId ?? null;
      const record = note === null && staleDraftId === null ? null : { note, staleDraftId };
      await writeData(record);
      emptyEditorSectionIds.delete(sectionId);
      noteCache.updateNote({ sectionId, note, isUnreadable: false });
      return record;
    });
  }

  async function saveNote(sectionId: string, body: string): Promise<void> {
    validateNoteBody(body);
    const updatedAt = new Date().toISOString();
    try {
      await replaceNote(sectionId, (storedNote) => ({
        id: storedNote?.id ?? generateId(),
        sectionId,
        body,
        createdAt: storedNote?.createdAt ?? updatedAt,
        updatedAt,
      }));
    } catch (error) {
      // The editor must reload before it can save, and the draft carries `body` across the reload.
      if (error instanceof UnseenNoteError) await ignoreFailure(saveDraft(sectionId, body));
      throw error;
    }
    await ignoreFailure(drafts.removeDraft(sectionId));
  }

  async function deleteNote(sectionId: string): Promise<void> {
    const tombstone = await replaceNote(sectionId, () => null);
    await ignoreFailure(
      drafts.removeDraft(sectionId).then(async () => {
        if (tombstone) await persistence.purgeEntry(createNoteEntry(sectionId));
      }),
    );
  }

  function saveDraft(sectionId: string, body: string): Promise<void> {
    const note = getSeenNote(sectionId);
    return hasUnsavedChanges(note, body)
      ? drafts.writeDraft(sectionId, note?.id ?? null, body)
      : drafts.removeDraft(sectionId);
  }

  return {
    loadNoteEditorData: (sectionId) => enqueueTask(() => loadNoteEditorData(sectionId)),
    saveNote: (sectionId, body) => enqueueTask(() => saveNote(sectionId, body)),
    deleteNote: (sectionId) => enqueueTask(() => deleteNote(sectionId)),
    saveDraft: (sectionId, body) => enqueueTask(() => saveDraft(sectionId, body)),
    discardDraft: (sectionId) => enqueueTask(() => drafts.removeDraft(sectionId)),
  };
}

function validateNoteBody(body: string): void {
  if (body.trim() === '') throw new Error('Note body is blank');
  const characterCount = countCharacters(body);
  if (characterCount > MAX_NOTE_LENGTH) {
    throw new Error(
      `Note body has ${characterCount} characters; the maximum is ${MAX_NOTE_LENGTH}`,
    );
  }
}

/** The write to the note's key alone decides an action's result, whatever happens to its draft. */
function ignoreFailure(draftOperation: Promise<void>): Promise<void> {
  return draftOperation.catch(() => undefined);
}
