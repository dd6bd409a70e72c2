import type { TextMatch } from '@/types/search';

import type { SearchIndex } from './createSearchIndex';
import { countHits } from './text/hits';

/** Returns the sections that have every word and phrase, by hit count and then position. */
export function searchSections(index: SearchIndex, queryText: string): TextMatch[] {
  const matchers = index.getMatchers(queryText).required;
  const normalizedTexts = index.getNormalizedTexts();
  const matches: TextMatch[] = [];
  index.constitution.sections.forEach((section, position) => {
    const hitCount = countHits(normalizedTexts[position] ?? '', matchers);
    if (hitCount > 0) matches.push({ section, hitCount });
  });
  return matches.sort(
    (first, second) =>
      second.hitCount - first.hitCount || first.section.position - second.section.position,
  );
}
