import type { Section, TextRange } from '@/types/content';

import type { SearchIndex } from './createSearchIndex';
import { findHitRanges, hasAllHits } from './text/hits';

/** Returns sorted, disjoint ranges of `section.text`. The section need not have every word. */
export function findHighlights(
  index: SearchIndex,
  section: Section,
  queryText: string,
): TextRange[] {
  const normalizedText = index.getNormalizedTexts()[section.position] ?? '';
  const { required, keywords } = index.getMatchers(queryText);
  // In a best match for a question, "how" must not highlight "however".
  const matchers = hasAllHits(normalizedText, required) ? required : keywords;
  return findHitRanges(section.text, normalizedText, matchers);
}
