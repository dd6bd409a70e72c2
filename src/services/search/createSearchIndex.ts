import type { Constitution } from '@/types/content';

import { buildWordIndex, type WordIndex } from './buildWordIndex';
import type { Matcher } from './text/matchers';
import { resolveMatchers } from './text/resolveMatchers';
import { normalizeText } from './words/normalizeText';

export interface SearchIndex {
  constitution: Constitution;
  /** Indexed by `Section.position`. */
  getNormalizedTexts: () => string[];
  getWordIndex: () => WordIndex;
  /** Retains the latest query's matchers, which each visible row needs for its snippet. */
  getMatchers: (queryText: string) => Matcher[];
}

/** Does no work: each part of the index is built on first use. */
export function createSearchIndex(constitution: Constitution): SearchIndex {
  let normalizedTexts: string[] | undefined;
  let wordIndex: WordIndex | undefined;
  let latestQuery: { queryText: string; matchers: Matcher[] } | undefined;

  const getNormalizedTexts = (): string[] =>
    (normalizedTexts ??= constitution.sections.map((section) => normalizeText(section.text)));

  return {
    constitution,
    getNormalizedTexts,
    getWordIndex: () => (wordIndex ??= buildWordIndex(constitution, getNormalizedTexts())),
    getMatchers: (queryText) => {
      if (latestQuery?.queryText !== queryText) {
        latestQuery = { queryText, matchers: resolveMatchers(getNormalizedTexts(), queryText) };
      }
      return latestQuery.matchers;
    },
  };
}
