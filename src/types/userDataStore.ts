import type { SearchScope } from './search';
import type {
  Note,
  NoteDraft,
  Pin,
  ReadingPosition,
  RecentRead,
  RecentSearch,
  Settings,
} from './userData';

/** A mirror of storage: a field changes only after the corresponding write succeeds. */
export interface UserDataState {
  /** True once every field except `notes` and `unreadableNoteCount` has been read. */
  isLoaded: boolean;
  hasLoadedNotes: boolean;
  settings: Settings;
  /** Newest first. */
  pins: readonly Pin[];
  /** Keyed by `sectionId`. */
  notes: ReadonlyMap<string, Note>;
  /** Newest first. */
  recentReads: readonly RecentRead[];
  readingPosition: ReadingPosition | null;
  /** Newest first. */
  recentSearches: readonly RecentSearch[];
  /** Notes whose read failed, or whose value is corrupt or has a newer version. */
  unreadableNoteCount: number;
  hasUnreadablePins: boolean;
}

export interface StoredCounts {
  /** Includes unreadable notes, and excludes notes with a newer version. */
  noteCount: number;
  draftCount: number;
  recoveryCopyCount: number;
  pinCount: number;
  recentReadCount: number;
  recentSearchCount: number;
}

export interface NoteEditorData {
  note: Note | null;
  /** Null when there is no draft, or its body equals the note's. */
  draft: NoteDraft | null;
  /** True when a stored note or draft of the section could not be read. */
  hasUnreadableData: boolean;
}

/** Actions reject when storage fails or refuses the change, except where noted. */
export interface UserDataActions {
  /** Never rejects. */
  loadUserData: () => Promise<void>;
  updateSettings: (changes: Partial<Omit<Settings, 'contentVersion'>>) => Promise<void>;
  /** Resolves to true when the section is pinned afterwards. */
  togglePin: (sectionId: string) => Promise<boolean>;
  removePin: (sectionId: string) => Promise<void>;
  /** Inserts `pin` at the index that its `pinnedAt` determines. */
  restorePin: (pin: Pin) => Promise<void>;
  /** Reads the section's note and draft from storage. Never rejects. */
  loadNoteEditorData: (sectionId: string) => Promise<NoteEditorData>;
  saveNote: (sectionId: string, body: string) => Promise<void>;
  deleteNote: (sectionId: string) => Promise<void>;
  saveDraft: (sectionId: string, body: string) => Promise<void>;
  discardDraft: (sectionId: string) => Promise<void>;
  recordRecentRead: (sectionId: string) => Promise<void>;
  saveReadingPosition: (
    sectionId: string,
    scrollFraction: number,
    isAtTop?: boolean,
  ) => Promise<void>;
  recordRecentSearch: (query: string, scope: SearchScope) => Promise<void>;
  removeRecentSearch: (query: string, scope: SearchScope) => Promise<void>;
  countStoredData: () => Promise<StoredCounts>;
  clearRecentReads: () => Promise<void>;
  clearRecentSearches: () => Promise<void>;
  deleteAllNotesAndPins: () => Promise<void>;
}
