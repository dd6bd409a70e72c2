import type { TopicMatch } from '@/types/search';

import type { SearchIndex } from './createSearchIndex';
import { splitWords } from './words/normalizeText';

export function filterTopics(index: SearchIndex, filterText: string): TopicMatch[] {
  const prefixes = splitWords(filterText);
  const hasAllPrefixes = (phrase: string): boolean =>
    prefixes.every((prefix) => splitWords(phrase).some((word) => word.startsWith(prefix)));
  return index.constitution.topics.flatMap((topic): TopicMatch[] => {
    const matchedAlias = hasAllPrefixes(topic.label) ? null : topic.aliases.find(hasAllPrefixes);
    return matchedAlias === undefined ? [] : [{ topic, matchedAlias }];
  });
}
