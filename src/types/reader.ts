/** Route parameters of the Reader. At most one of the optional ones is set. */
export type ReaderParams = {
  sectionId: string;
  /** Highlights this query's hits, and opens at the first one. */
  query?: string;
  paragraphIndex?: string;
  scrollFraction?: string;
  anchor?: 'note';
};

/** A scroll position that does not depend on the text size. */
export type ScrollTarget =
  | { kind: 'fraction'; scrollFraction: number }
  | {
      kind: 'paragraph';
      paragraphIndex: number;
      /** 0 at the paragraph's top, 1 at its bottom. */
      paragraphFraction: number;
      /** Distance in points from the header's bottom edge to the target. */
      topMargin: number;
      /** Leaves the page at its top when the target is already visible there. */
      canStayAtTop?: boolean;
    };

/** The header and footer overlay the viewport. */
export interface ControlHeights {
  headerHeight: number;
  footerHeight: number;
}

/** Measured heights in points. */
export interface PageLayout extends ControlHeights {
  viewportHeight: number;
  contentHeight: number;
  /** Everything above the first paragraph, including the padding under the header. */
  headingHeight: number;
  paragraphHeights: number[];
}

export interface TextSegment {
  /** Offset of `text` in the source string. */
  start: number;
  text: string;
  isHighlighted: boolean;
  linkTargetId: string | null;
}
