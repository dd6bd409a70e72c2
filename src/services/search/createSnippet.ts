import type { Section, TextRange } from '@/types/content';
import type { Snippet } from '@/types/search';

import type { SearchIndex } from './createSearchIndex';
import { findHighlights } from './findHighlights';
import { extractSnippet } from './text/extractSnippet';

function findSentenceRange({ text, sentences }: Section, offset: number): TextRange {
  const range = { start: 0, end: 0 };
  for (const sentence of sentences) {
    range.start = text.indexOf(sentence, range.end);
    range.end = range.start + sentence.length;
    if (offset < range.end) break;
  }
  return range;
}

/** Returns the first sentence with a hit, or the first sentence of a section that has no hit. */
export function createSnippet(index: SearchIndex, section: Section, queryText: string): Snippet {
  const hits = findHighlights(index, section, queryText);
  return extractSnippet(section.text, findSentenceRange(section, hits[0]?.start ?? 0), hits);
}
