export interface Article {
  id: string;
  order: number;
  numeral: string;
  title: string;
  sectionCount: number;
  hasParts: boolean;
}

export interface Part {
  id: string;
  articleId: string;
  order: number;
  /** The heading as printed, including any letter prefix. */
  heading: string;
  /** Non-null only for parts that appear in section ids and citations (Article IX). */
  letter: string | null;
  /** `heading` without its letter prefix. */
  title: string;
}

export interface CrossReference {
  /** Occurs exactly once in the section's `text`. */
  phrase: string;
  targetId: string;
}

export interface EditionVariant {
  sourceText: string;
  correctedText: string;
}

export interface Section {
  id: string;
  /** Null for the Preamble. */
  articleId: string | null;
  partId: string | null;
  /** Null for the Preamble and Article I. */
  number: number | null;
  /** Document order; equal to the section's index in `sections`. */
  position: number;
  /** Paragraphs joined by a blank line. */
  text: string;
  /** Substrings of `text`, in order. */
  sentences: string[];
  caption: string;
  crossReferences: CrossReference[];
  editionVariants: EditionVariant[];
}

export interface Topic {
  id: string;
  label: string;
  letter: string;
  /** The governing section is first. */
  sectionIds: string[];
  aliases: string[];
}

/** The bundled JSON asset. `topics` is sorted by label. */
export interface ContentAsset {
  contentVersion: string;
  correctionCount: number;
  articles: Article[];
  parts: Part[];
  sections: Section[];
  topics: Topic[];
}

export interface LoadedContent {
  asset: ContentAsset;
  /** The number of sections in the Articles, excluding the Preamble. */
  expectedSectionCount: number;
}

export interface Constitution extends ContentAsset {
  articlesById: ReadonlyMap<string, Article>;
  partsById: ReadonlyMap<string, Part>;
  sectionsById: ReadonlyMap<string, Section>;
  topicsById: ReadonlyMap<string, Topic>;
  /** Empty when the integrity check passes. */
  integrityErrors: string[];
}

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** `start` and `end` locate the paragraph, enumerator included, in its section's `text`. */
export interface Paragraph extends TextRange {
  index: number;
  /** For example "(2)" or "(a)". */
  enumerator: string | null;
  /** Offset in the section's `text` of the first character after the enumerator. */
  bodyStart: number;
  /** Enumerators of the item that contains the paragraph, outermost first: ["(2)", "(a)"]. */
  itemPath: string[];
  /** One-based ordinal among the paragraphs with the same `itemPath`. */
  ordinal: number;
}
