import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from './queryLimits';
import { splitWords } from './words/normalizeText';

const DOUBLE_QUOTE_PATTERN = /["“”„‟«»″＂]/;

export interface SearchQuery {
  /** Normalized words outside quotes, in order. */
  words: string[];
  /** The normalized words of each quoted phrase. */
  phrases: string[][];
}

/** A query with fewer than `MIN_QUERY_LENGTH` letters and digits has no words or phrases. */
export function parseSearchQuery(queryText: string): SearchQuery {
  const segments = queryText.slice(0, MAX_QUERY_LENGTH).split(DOUBLE_QUOTE_PATTERN).map(splitWords);
  if (segments.flat().join('').length < MIN_QUERY_LENGTH) return { words: [], phrases: [] };
  return {
    words: segments.filter((_, index) => index % 2 === 0).flat(),
    phrases: segments.filter((words, index) => index % 2 === 1 && words.length > 0),
  };
}
