import type { Constitution } from '@/types/content';

import { buildWordIndex, type WordIndex } from './buildWordIndex';
import { resolveMatchers, type QueryMatchers } from './text/resolveMatchers';
import { spellOutSymbols } from './words/figures';
import { normalizeText } from './words/normalizeText';

export interface SearchIndex {
  constitution: Constitution;
  /** Indexed by `Section.position`. */
  getNormalizedTexts: () => string[];
  getWordIndex: () => WordIndex;
  /** Retains the latest query's matchers, which each visible row needs for its snippet. */
  getMatchers: (queryText: string) => QueryMatchers;
}

/** Does no work: each part of the index is built on first use. */
export function createSearchIndex(constitution: Constitution): SearchIndex {
  let normalizedTexts: string[] | undefined;
  let wordIndex: WordIndex | undefined;
  let latestQuery: { queryText: string; matchers: QueryMatchers } | undefined;

  const getNormalizedTexts = (): string[] =>
    (normalizedTexts ??= constitution.sections.map((section) => normalizeText(section.text)));

  return {
    constitution,
    getNormalizedTexts,
    getWordIndex: () => (wordIndex ??= buildWordIndex(constitution, getNormalizedTexts())),
    getMatchers: (queryText) => {
      if (latestQuery?.queryText !== queryText) {
        // The text spells its fractions out, so "2/3" would match only the enumerators (2) and (3).
        const matchers = resolveMatchers(getNormalizedTexts(), spellOutSymbols(queryText));
        latestQuery = { queryText, matchers };
      }
      return latestQuery.matchers;
    },
  };
}
