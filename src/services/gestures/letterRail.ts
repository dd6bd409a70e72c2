import { clampNumber } from '@/services/clampNumber';

export const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

function getAlphabetIndex(visibleIndex: number, visibleCount: number): number {
  return Math.round((visibleIndex * (ALPHABET.length - 1)) / (visibleCount - 1));
}

/** At most `maxCount` evenly spaced letters from A to Z. */
export function sampleLetters(maxCount: number): string[] {
  const count = clampNumber(Math.floor(maxCount), 2, ALPHABET.length);
  const indexes = Array.from({ length: count }, (_, index) => getAlphabetIndex(index, count));
  return ALPHABET.filter((_, index) => indexes.includes(index));
}

/**
 * The first available letter at or after the touch, or else the last one. The rail shows
 * `visibleCount` letters, and the omitted ones lie between their centres.
 */
export function getLetterAtFraction(
  availableLetters: string[],
  fraction: number,
  visibleCount: number,
): string | undefined {
  const index = getAlphabetIndex(fraction * visibleCount - 0.5, visibleCount);
  return (
    availableLetters.find((letter) => ALPHABET.indexOf(letter) >= index) ?? availableLetters.at(-1)
  );
}
