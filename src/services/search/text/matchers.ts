import type { TextRange } from '@/types/content';

/** Returns the first hit at or after `fromOffset` in the output of `normalizeText`. */
export type Matcher = (normalizedText: string, fromOffset: number) => TextRange | null;

/** Returns the end offset of the hit that begins at `start`, or null when there is none. */
type HitReader = (normalizedText: string, start: number) => number | null;

/** The shortest first half of a compound, as in "co-production". */
const MIN_COMPOUND_PART_LENGTH = 2;

function findWordEnd(text: string, start: number): number {
  const end = text.indexOf(' ', start);
  return end === -1 ? text.length : end;
}

function findCommonPrefix(words: string[]): string {
  let prefix = words[0] ?? '';
  for (const word of words) {
    while (!word.startsWith(prefix)) prefix = prefix.slice(0, -1);
  }
  return prefix;
}

// An interpreter runs native `indexOf` many times faster than a loop or a regular expression.
function createMatcher(wordPrefix: string, readHit: HitReader): Matcher {
  return (text, fromOffset) => {
    let start = text.indexOf(wordPrefix, fromOffset);
    while (start !== -1) {
      const end = start === 0 || text[start - 1] === ' ' ? readHit(text, start) : null;
      if (end !== null) return { start, end };
      start = text.indexOf(wordPrefix, start + 1);
    }
    return null;
  };
}

/** Matches any of `forms` as a whole word. The forms must share their first letter. */
export function createWordMatcher(forms: string[]): Matcher {
  return createMatcher(findCommonPrefix(forms), (text, start) => {
    const end = findWordEnd(text, start);
    return forms.includes(text.slice(start, end)) ? end : null;
  });
}

export function createPrefixMatcher(prefix: string): Matcher {
  return createMatcher(prefix, findWordEnd);
}

/** Matches two adjacent words whose concatenation is one of `forms`. */
export function createCompoundMatcher(forms: string[]): Matcher {
  const wordPrefix = findCommonPrefix(forms).slice(0, MIN_COMPOUND_PART_LENGTH);
  return createMatcher(wordPrefix, (text, start) => {
    const firstEnd = findWordEnd(text, start);
    const end = findWordEnd(text, firstEnd + 1);
    return forms.includes(text.slice(start, firstEnd) + text.slice(firstEnd + 1, end)) ? end : null;
  });
}

export function createPhraseMatcher(words: string[]): Matcher {
  return createMatcher(words[0] ?? ' ', (text, start) => {
    let offset = start;
    for (const word of words) {
      while (text[offset] === ' ') offset++;
      const end = findWordEnd(text, offset);
      if (text.slice(offset, end) !== word) return null;
      offset = end;
    }
    return offset;
  });
}

export function createSubstringMatcher(substring: string): Matcher {
  return (text, fromOffset) => {
    const start = text.indexOf(substring, fromOffset);
    return start === -1 ? null : { start, end: start + substring.length };
  };
}
