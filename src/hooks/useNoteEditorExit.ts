import { useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect } from 'react';

import { leaveScreen } from './useAppNavigation';
import { useConfirmation } from './useConfirmation';
import type { NoteEditorState } from './useNoteEditor';

interface NoteEditorExit {
  requestSave: () => void;
  requestDelete: () => void;
}

/** Confirms each exit that would lose text, and closes the screen when editing has finished. */
export function useNoteEditorExit(editor: NoteEditorState): NoteEditorExit {
  const requestConfirmation = useConfirmation();
  const isFocused = useIsFocused();

  usePreventRemove(editor.hasChanges && !editor.isFinished, () =>
    requestConfirmation({
      title: 'Discard changes?',
      message: 'What you changed in this note won’t be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      onConfirm: editor.discardChanges,
    }),
  );

  useEffect(() => {
    if (editor.isFinished && isFocused) leaveScreen();
  }, [editor.isFinished, isFocused]);

  function confirmDeletion(message: string): void {
    requestConfirmation({
      title: 'Delete this note?',
      message,
      confirmLabel: 'Delete',
      onConfirm: editor.deleteNote,
    });
  }

  return {
    requestSave: () => {
      if (!editor.hasChanges) editor.discardChanges();
      else if (editor.body.trim() === '') confirmDeletion('An empty note isn’t saved.');
      else editor.saveNote();
    },
    requestDelete: () => confirmDeletion('This can’t be undone.'),
  };
}
