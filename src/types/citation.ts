export type CitationTarget =
  | { kind: 'article'; id: string }
  | { kind: 'part'; id: string }
  | { kind: 'section'; id: string; paragraphIndex: number | null };

export interface CitationLookup {
  /** Empty when the query is not a citation of this Constitution, or cites nothing in it. */
  targets: CitationTarget[];
  /** User-facing reason that a cited Article, part, section or paragraph does not exist. */
  message: string | null;
}
