import type { WordIndex } from '../buildWordIndex';
import { findWordsByPrefix } from '../words/findWordsByPrefix';
import { isWithinEdits } from '../words/isWithinEdits';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_FIRST_LETTER_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_LENGTH_FOR_REPLACEMENT = 6;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const DIGIT_PATTERN = /\d/;

function listFirstLetterEdits(word: string): string[] {
  if (word.length < MIN_LENGTH_FOR_FIRST_LETTER_EDIT) return [];
  const rest = word.slice(1);
  const swapped = word.charAt(1) + word.charAt(0) + word.slice(2);
  return [rest, swapped, ...[...ALPHABET].flatMap((letter) => [letter + rest, letter + word])];
}

/** Returns the indexed words nearest in spelling to `word`, which is not itself indexed. */
export function findCorrections({ vocabulary, postingsByWord }: WordIndex, word: string): string[] {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || DIGIT_PATTERN.test(word)) return [];
  const candidates = findWordsByPrefix(vocabulary, word.charAt(0));
  const nearestWords = [
    ...candidates.filter((candidate) => isWithinEdits(word, candidate, 1)),
    ...listFirstLetterEdits(word).filter((edit) => postingsByWord.has(edit)),
  ];
  if (nearestWords.length > 0 || word.length < MIN_LENGTH_FOR_TWO_EDITS) return nearestWords;
  return candidates.filter((candidate) => isWithinEdits(word, candidate, 2));
}

/** Replacing a letter of a short word usually gives another real word: "horse" and "house". */
export function isLikelyTypo(word: string, correction: string): boolean {
  return (
    word.length >= MIN_LENGTH_FOR_REPLACEMENT ||
    word.length !== correction.length ||
    [...correction].every((letter) => word.includes(letter))
  );
}
