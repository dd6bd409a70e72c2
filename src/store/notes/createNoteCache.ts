import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Note } from '@/types/userData';
import type { UserDataState } from '@/types/userDataStore';

import { isUnreadable, type ReadResult } from '../persistence/envelope';
import type { NoteRecord } from '../schemas';

export interface NoteUpdate {
  sectionId: string;
  note: Note | null;
  isUnreadable: boolean;
}

/** Maintains `notes`, `hasLoadedNotes` and `unreadableNoteCount`, with one state update a call. */
export interface NoteCache {
  getNote: (sectionId: string) => Note | null;
  updateNote: (update: NoteUpdate) => void;
  /** `updates` covers every note key in storage. */
  updateAllNotes: (updates: NoteUpdate[]) => void;
  reportListingFailure: () => void;
}

export function createNoteUpdate(
  sectionId: string,
  { status, data }: ReadResult<NoteRecord | null>,
): NoteUpdate {
  return { sectionId, note: data?.note ?? null, isUnreadable: isUnreadable(status) };
}

export function createNoteCache(state: StoreApi<UserDataState>): NoteCache {
  const unreadableSectionIds = new Set<string>();
  let listingStatus: 'pending' | 'complete' | 'failed' = 'pending';

  function publishUpdates(updates: NoteUpdate[]): void {
    const previousNotes = state.getState().notes;
    const notes = new Map(previousNotes);
    let hasChanged = false;
    for (const update of updates) {
      const { sectionId, note } = update;
      if (update.isUnreadable) {
        // A note that was read earlier stays: it may be the only intact copy.
        if (!notes.has(sectionId)) unreadableSectionIds.add(sectionId);
        continue;
      }
      unreadableSectionIds.delete(sectionId);
      if (shallow(notes.get(sectionId) ?? null, note)) continue;
      hasChanged = true;
      if (note) notes.set(sectionId, note);
      else notes.delete(sectionId);
    }
    state.setState({
      notes: hasChanged ? notes : previousNotes,
      hasLoadedNotes: listingStatus !== 'pending',
      // Without the key list the real count is unknown, and 0 would hide the failure.
      unreadableNoteCount: Math.max(unreadableSectionIds.size, listingStatus === 'failed' ? 1 : 0),
    });
  }

  return {
    getNote: (sectionId) => state.getState().notes.get(sectionId) ?? null,
    updateNote: (update) => publishUpdates([update]),
    updateAllNotes: (updates) => {
      listingStatus = 'complete';
      unreadableSectionIds.clear();
      publishUpdates(updates);
    },
    reportListingFailure: () => {
      listingStatus = 'failed';
      publishUpdates([]);
    },
  };
}
