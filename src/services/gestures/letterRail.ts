import { clampNumber } from '@/services/clampNumber';

export const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** At most `maxCount` evenly spaced letters from A to Z. */
export function sampleLetters(maxCount: number): string[] {
  const count = clampNumber(Math.floor(maxCount), 2, ALPHABET.length);
  const step = (ALPHABET.length - 1) / (count - 1);
  const indexes = Array.from({ length: count }, (_, index) => Math.round(index * step));
  return ALPHABET.filter((_, index) => indexes.includes(index));
}

/** The first available letter at or after `fraction` of the alphabet, or else the last one. */
export function getLetterAtFraction(
  availableLetters: string[],
  fraction: number,
): string | undefined {
  const index = Math.floor(fraction * ALPHABET.length);
  return (
    availableLetters.find((letter) => ALPHABET.indexOf(letter) >= index) ?? availableLetters.at(-1)
  );
}
