import type { CitationLookup } from './citation';
import type { Section, TextRange, Topic } from './content';

export const SEARCH_SCOPES = [
  'all',
  'billOfRights',
  'government',
  'rightsWelfare',
  'economy',
] as const;

export type SearchScope = (typeof SEARCH_SCOPES)[number];

export interface Snippet {
  text: string;
  /** Sorted, non-overlapping ranges of `text`. */
  highlights: TextRange[];
}

export interface TextMatch {
  section: Section;
  hitCount: number;
}

export interface BestMatch {
  section: Section;
  /** Null when the section matched by its caption, title or text. */
  topic: Topic | null;
}

export interface NoteMatch {
  sectionId: string;
  snippet: Snippet;
}

export interface TopicMatch {
  topic: Topic;
  /** Non-null when an alias matched and the label did not. */
  matchedAlias: string | null;
}

export interface SearchResults {
  citation: CitationLookup;
  bestMatches: BestMatch[];
  textMatches: TextMatch[];
  /** Sections that the `all` scope would show and the current scope excludes. */
  hiddenMatchCount: number;
}

export interface PanelResults extends SearchResults {
  queryText: string;
  scope: SearchScope;
  noteMatches: NoteMatch[];
  /** Matching notes that the current scope excludes. */
  hiddenNoteCount: number;
}
