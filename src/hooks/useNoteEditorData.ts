import { useEffect, useState } from 'react';

import type { NoteEditorData } from '@/types/userDataStore';

import { useUserDataActions } from './useUserData';

/** Null until the section's note and draft have been read from storage. */
export function useNoteEditorData(sectionId: string): NoteEditorData | null {
  const { loadNoteEditorData } = useUserDataActions();
  const [data, setData] = useState<NoteEditorData | null>(null);

  useEffect(() => {
    void loadNoteEditorData(sectionId).then(setData);
  }, [loadNoteEditorData, sectionId]);

  return data;
}
