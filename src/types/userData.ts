import type { SearchScope } from './search';

export const TEXT_SIZES = ['s', 'm', 'l', 'xl'] as const;
export const READER_FONTS = ['serif', 'sans'] as const;
export const PAGE_TONES = ['paper', 'sepia', 'night'] as const;
export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;

export type TextSize = (typeof TEXT_SIZES)[number];
export type ReaderFont = (typeof READER_FONTS)[number];
export type PageTone = (typeof PAGE_TONES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  textSize: TextSize;
  font: ReaderFont;
  pageTone: PageTone;
  theme: ThemePreference;
  hasSeenFocusHint: boolean;
  /** The content version that was bundled when the settings were last saved. */
  contentVersion: string;
}

export interface Pin {
  sectionId: string;
  pinnedAt: string;
}

export interface Note {
  id: string;
  sectionId: string;
  body: string;
  createdAt: string;
  updatedAt: string;
}

export interface NoteDraft {
  sectionId: string;
  /** The note that the draft edits; null when the editor showed none. */
  noteId: string | null;
  body: string;
  savedAt: string;
}

export interface RecentRead {
  sectionId: string;
  openedAt: string;
}

export interface ReadingPosition {
  sectionId: string;
  scrollFraction: number;
  /** Distinguishes a section that fit the screen from one read to its end; both have fraction 1. */
  isAtTop?: boolean;
  savedAt: string;
}

export interface RecentSearch {
  query: string;
  scope: SearchScope;
  ranAt: string;
}
