import type { TextRange } from '@/types/content';

/** Apostrophes, combining diacritics, the soft hyphen and zero-width characters. */
const REMOVED_PATTERN = /['`´‘’ʼ′\u0300-\u036f\u00ad\u200b-\u200d\ufeff]/g;
const NON_PLAIN_PATTERN = /[^a-zA-Z0-9 ]/gu;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}\p{M}]/u;
const EMOJI_MARK_PATTERN = /[\ufe0e\ufe0f\u20e3]/;

// `String.prototype.normalize` is a platform call on Hermes, so it runs once per character.
const normalizedCharacters = new Map<string, string>();

function convertCharacter(character: string): string {
  if (character.search(REMOVED_PATTERN) === 0) return '';
  if (!WORD_CHARACTER_PATTERN.test(character) || EMOJI_MARK_PATTERN.test(character)) {
    return ' '.repeat(character.length);
  }
  // The round trip through upper case unifies letters with two lower-case forms (σ and ς).
  const baseLetter = character
    .normalize('NFKD')
    .replace(REMOVED_PATTERN, '')
    .toUpperCase()
    .toLowerCase();
  return baseLetter.length === character.length ? baseLetter : character;
}

function normalizeCharacter(character: string): string {
  let normalized = normalizedCharacters.get(character);
  if (normalized === undefined) {
    normalized = convertCharacter(character);
    normalizedCharacters.set(character, normalized);
  }
  return normalized;
}

/**
 * Returns lower-case words without diacritics, in which every separator is a space. A character
 * keeps its length unless `REMOVED_PATTERN` matches it; `mapToSourceRanges` depends on this.
 */
export function normalizeText(text: string): string {
  return text.replace(NON_PLAIN_PATTERN, normalizeCharacter).toLowerCase();
}

export function splitWords(text: string): string[] {
  return normalizeText(text).split(' ').filter(Boolean);
}

/** Converts sorted, disjoint ranges of `normalizeText(sourceText)` to ranges of `sourceText`. */
export function mapToSourceRanges(sourceText: string, ranges: TextRange[]): TextRange[] {
  const removedOffsets = Array.from(sourceText.matchAll(REMOVED_PATTERN), (match) => match.index);
  let removedCount = 0;
  const mapOffset = (offset: number): number => {
    while ((removedOffsets[removedCount] ?? Infinity) <= offset + removedCount) removedCount++;
    return offset + removedCount;
  };
  return ranges.map(({ start, end }) => ({ start: mapOffset(start), end: mapOffset(end) }));
}
