import type { Section, TextRange } from '@/types/content';

import type { SearchIndex } from './createSearchIndex';
import { findHitRanges } from './text/hits';

/** Returns sorted, disjoint ranges of `section.text`. The section need not have every word. */
export function findHighlights(
  index: SearchIndex,
  section: Section,
  queryText: string,
): TextRange[] {
  const normalizedText = index.getNormalizedTexts()[section.position] ?? '';
  return findHitRanges(section.text, normalizedText, index.getMatchers(queryText));
}
