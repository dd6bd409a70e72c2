import { useRef, useState } from 'react';

import { hasUnsavedChanges, mergeNoteBody } from '@/store/notes/noteEditing';
import { UnseenNoteError } from '@/store/notes/UnseenNoteError';
import type { NoteEditorData } from '@/types/userDataStore';

import { useNoteDraft } from './useNoteDraft';
import { useSaveErrorToast } from './useSaveErrorToast';
import { useToast } from './useToast';
import { useUserDataActions } from './useUserData';

export type NoteEditorNotice = 'draftRestored' | 'unreadable' | 'merged';

export interface NoteEditorState {
  body: string;
  hasSavedNote: boolean;
  hasChanges: boolean;
  /** True after a successful save, deletion or discard. */
  isFinished: boolean;
  notice: NoteEditorNotice | null;
  changeBody: (body: string) => void;
  saveNote: () => void;
  deleteNote: () => void;
  discardChanges: () => void;
}

function getInitialState({
  note,
  draft,
  hasUnreadableData,
}: NoteEditorData): Pick<NoteEditorState, 'body' | 'notice'> {
  if (!draft) return { body: note?.body ?? '', notice: hasUnreadableData ? 'unreadable' : null };
  if (note && draft.noteId !== note.id) {
    return { body: mergeNoteBody(note, draft.body), notice: 'merged' };
  }
  return { body: draft.body, notice: 'draftRestored' };
}

export function useNoteEditor(sectionId: string, initialData: NoteEditorData): NoteEditorState {
  const actions = useUserDataActions();
  const { showToast } = useToast();
  const showSaveError = useSaveErrorToast();
  const { scheduleDraft, cancelDraft } = useNoteDraft(sectionId);
  const [savedNote, setSavedNote] = useState(initialData.note);
  const initialState = getInitialState(initialData);
  const [body, setBody] = useState(initialState.body);
  const [notice, setNotice] = useState(initialState.notice);
  const [isFinished, setIsFinished] = useState(false);
  // Refs, because typing and a second tap can both happen while a write is in progress.
  const latestBodyRef = useRef(body);
  const isWritingRef = useRef(false);

  function changeBody(nextBody: string): void {
    latestBodyRef.current = nextBody;
    setBody(nextBody);
    scheduleDraft(nextBody);
  }

  /** Shows a stored note that was unreadable when the editor opened, above the typed text. */
  async function mergeStoredNote(): Promise<void> {
    const { note } = await actions.loadNoteEditorData(sectionId);
    if (!note) return;
    setSavedNote(note);
    setNotice('merged');
    changeBody(mergeNoteBody(note, latestBodyRef.current));
  }

  async function finishEditing(
    writeChange: () => Promise<void>,
    successMessage?: string,
  ): Promise<void> {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    cancelDraft();
    try {
      await writeChange();
    } catch (error) {
      showSaveError();
      scheduleDraft(latestBodyRef.current);
      if (error instanceof UnseenNoteError) await mergeStoredNote();
      isWritingRef.current = false;
      return;
    }
    if (successMessage !== undefined) showToast(successMessage);
    setIsFinished(true);
  }

  return {
    body,
    hasSavedNote: savedNote !== null,
    hasChanges: hasUnsavedChanges(savedNote, body),
    isFinished,
    notice,
    changeBody,
    saveNote: () =>
      finishEditing(() => actions.saveNote(sectionId, latestBodyRef.current), 'Note saved'),
    deleteNote: () => finishEditing(() => actions.deleteNote(sectionId), 'Note deleted'),
    // A draft that cannot be removed must not keep the user in the editor.
    discardChanges: () => finishEditing(() => actions.discardDraft(sectionId).catch(showSaveError)),
  };
}
