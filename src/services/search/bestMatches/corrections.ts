import { findWordsByPrefix } from '../words/findWordsByPrefix';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MIN_LENGTH_FOR_REPLACEMENT = 6;
const DIGIT_PATTERN = /\d/;

/** An edit inserts, deletes or replaces a letter, or swaps two adjacent letters. */
function isWithinEdits(first: string, second: string, maxEdits: number): boolean {
  if (maxEdits === 0) return first === second;
  if (Math.abs(first.length - second.length) > maxEdits) return false;

  let offset = 0;
  while (offset < first.length && first[offset] === second[offset]) offset++;
  const isRestWithinEdits = (firstSkip: number, secondSkip: number): boolean =>
    isWithinEdits(first.slice(offset + firstSkip), second.slice(offset + secondSkip), maxEdits - 1);
  const isSwap = first[offset] === second[offset + 1] && first[offset + 1] === second[offset];
  return (
    isRestWithinEdits(1, 1) ||
    isRestWithinEdits(1, 0) ||
    isRestWithinEdits(0, 1) ||
    (isSwap && isRestWithinEdits(2, 2))
  );
}

/** Returns the words of `vocabulary` nearest in spelling to `word` that share its first letter. */
export function findCorrections(vocabulary: string[], word: string): string[] {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || DIGIT_PATTERN.test(word)) return [];
  const candidates = findWordsByPrefix(vocabulary, word.charAt(0));
  const nearest = candidates.filter((candidate) => isWithinEdits(word, candidate, 1));
  if (nearest.length > 0 || word.length < MIN_LENGTH_FOR_TWO_EDITS) return nearest;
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
