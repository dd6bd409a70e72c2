import type { TopicMatch } from '@/types/search';

import type { WordIndex } from './buildWordIndex';
import type { SearchIndex } from './createSearchIndex';
import { MAX_QUERY_LENGTH } from './queryLimits';
import { spellOutSymbols } from './words/figures';
import { findWordsByPrefix } from './words/findWordsByPrefix';
import { listInflections } from './words/inflections';
import { splitWords } from './words/normalizeText';

/** Returns, by phrase id, how many of the leading `prefixes` each match a word of the phrase. */
function countMatchedPrefixes(wordIndex: WordIndex, prefixes: string[]): Uint8Array {
  const matchCounts = new Uint8Array(wordIndex.phraseSubjectIds.length);
  prefixes.forEach((prefix, prefixIndex) => {
    const words = [...findWordsByPrefix(wordIndex.vocabulary, prefix), ...listInflections(prefix)];
    for (const word of words) {
      wordIndex.postingsByWord.get(word)?.phraseIds.forEach((phraseId) => {
        if (matchCounts[phraseId] === prefixIndex) matchCounts[phraseId] = prefixIndex + 1;
      });
    }
  });
  return matchCounts;
}

/** Returns the topics, in A–Z order, whose label or one alias has each word, as a prefix or inflected. */
export function filterTopics(index: SearchIndex, filterText: string): TopicMatch[] {
  const prefixes = splitWords(spellOutSymbols(filterText.slice(0, MAX_QUERY_LENGTH)));
  if (prefixes.length === 0) {
    return index.constitution.topics.map((topic) => ({ topic, matchedAlias: null }));
  }

  const wordIndex = index.getWordIndex();
  const matchCounts = countMatchedPrefixes(wordIndex, prefixes);
  const matches: TopicMatch[] = [];
  let phraseId = matchCounts.indexOf(prefixes.length);
  while (phraseId !== -1) {
    const subject = wordIndex.subjects[wordIndex.phraseSubjectIds[phraseId] ?? -1];
    // Only captions follow the last topic.
    if (!subject?.topic) break;
    const { topic, firstPhraseId } = subject;
    const firstAliasId = firstPhraseId + 1;
    matches.push({ topic, matchedAlias: topic.aliases[phraseId - firstAliasId] ?? null });
    phraseId = matchCounts.indexOf(prefixes.length, firstAliasId + topic.aliases.length);
  }
  return matches;
}
