export const MAX_NOTE_LENGTH = 5000;

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts code points. Runs on each keystroke, so it avoids iterating `text` in JavaScript. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}
