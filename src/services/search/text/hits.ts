import type { TextRange } from '@/types/content';

import type { Matcher } from './matchers';
import { mapToSourceRanges } from '../words/normalizeText';

const WORD_JOINER_PATTERN = /^[ -]*$/;

function findHits(normalizedText: string, matchers: Matcher[]): TextRange[] {
  const hits: TextRange[] = [];
  for (const matcher of matchers) {
    for (let hit = matcher(normalizedText, 0); hit; hit = matcher(normalizedText, hit.end)) {
      hits.push(hit);
    }
  }
  return hits;
}

function mergeRanges(
  sortedRanges: TextRange[],
  canMerge: (previous: TextRange, next: TextRange) => boolean,
): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of sortedRanges) {
    const previous = merged.at(-1);
    if (previous && canMerge(previous, range)) previous.end = Math.max(previous.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
}

export function hasAllHits(normalizedText: string, matchers: Matcher[]): boolean {
  return matchers.every((matcher) => matcher(normalizedText, 0) !== null);
}

/** Returns 0 unless every matcher has a hit. */
export function countHits(normalizedText: string, matchers: Matcher[]): number {
  return hasAllHits(normalizedText, matchers) ? findHits(normalizedText, matchers).length : 0;
}

/** Returns sorted ranges of `sourceText`. Hits with only spaces or hyphens between form one. */
export function findHitRanges(
  sourceText: string,
  normalizedText: string,
  matchers: Matcher[],
): TextRange[] {
  const hits = findHits(normalizedText, matchers).sort(
    (first, second) => first.start - second.start,
  );
  const disjointHits = mergeRanges(hits, (previous, next) => next.start < previous.end);
  return mergeRanges(mapToSourceRanges(sourceText, disjointHits), (previous, next) =>
    WORD_JOINER_PATTERN.test(sourceText.slice(previous.end, next.start)),
  );
}
