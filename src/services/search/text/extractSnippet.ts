import type { TextRange } from '@/types/content';
import type { Snippet } from '@/types/search';

const MAX_SNIPPET_LENGTH = 200;
/** Characters kept before the first hit, few enough that the hit is in a row's first lines. */
const LEADING_CONTEXT_LENGTH = 60;
const ELLIPSIS = '…';
const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

function selectExcerpt(text: string, sentence: TextRange, hit: TextRange): TextRange {
  if (sentence.end - sentence.start <= MAX_SNIPPET_LENGTH) return sentence;

  const maxLength = MAX_SNIPPET_LENGTH - 2 * ELLIPSIS.length;
  const preferredStart = Math.max(hit.start - LEADING_CONTEXT_LENGTH, hit.end - maxLength);
  const latestStart = Math.min(hit.start, sentence.end - maxLength);
  let start = Math.max(sentence.start, Math.min(preferredStart, latestStart));
  let end = start + maxLength;

  // Text with no space near the cut is cut between code points.
  if (start > sentence.start) {
    const spaceOffset = text.indexOf(' ', start - 1);
    if (spaceOffset !== -1 && spaceOffset < hit.start) start = spaceOffset + 1;
    else if (LOW_SURROGATE_PATTERN.test(text.charAt(start))) start++;
  }
  if (end < sentence.end) {
    const spaceOffset = text.lastIndexOf(' ', end);
    if (spaceOffset > hit.start) end = spaceOffset;
    else if (LOW_SURROGATE_PATTERN.test(text.charAt(end))) end--;
  }
  return { start, end };
}

/** Trims `sentence` around the first of `hits`. Both are ranges of `text`. */
export function extractSnippet(text: string, sentence: TextRange, hits: TextRange[]): Snippet {
  const firstHit = hits[0] ?? { start: sentence.start, end: sentence.start };
  const { start, end } = selectExcerpt(text, sentence, firstHit);
  const prefix = start > sentence.start ? ELLIPSIS : '';
  const suffix = end < sentence.end ? ELLIPSIS : '';
  const shift = prefix.length - start;
  return {
    text: prefix + text.slice(start, end) + suffix,
    highlights: hits
      .filter((hit) => hit.start < end)
      .map((hit) => ({ start: hit.start + shift, end: Math.min(hit.end, end) + shift })),
  };
}
