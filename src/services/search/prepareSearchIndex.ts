import type { SearchIndex } from './createSearchIndex';

/** Builds what the first query would otherwise build. Later calls do nothing. */
export function prepareSearchIndex(index: SearchIndex): void {
  index.getWordIndex();
}
