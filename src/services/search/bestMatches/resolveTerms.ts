import type { Postings, WordIndex } from '../buildWordIndex';
import { findSequenceVariants, findWordVariants, type Variant } from './variants';
import { FILLER_WORDS, GENERIC_WORDS } from '../words/stopWords';

/** The word count of the longest synonym, "commission on human rights". */
const MAX_SEQUENCE_LENGTH = 4;

/** A significant word of the query. */
export interface Term {
  /** By descending similarity. Empty when the index has nothing like the word. */
  variants: Variant[];
  isGeneric: boolean;
}

function selectBestVariants(variants: Variant[]): Variant[] {
  const bestVariants = new Map<Postings, Variant>();
  for (const variant of variants.sort((first, second) => second.similarity - first.similarity)) {
    if (!bestVariants.has(variant.postings)) bestVariants.set(variant.postings, variant);
  }
  return [...bestVariants.values()];
}

export function resolveTerms(index: WordIndex, words: string[]): Term[] {
  const variantsByWord = new Map<string, Variant[]>();
  for (const word of words) {
    if (!FILLER_WORDS.has(word)) {
      variantsByWord.set(word, findWordVariants(index, word, word === words.at(-1)));
    }
  }

  for (let length = 2; length <= MAX_SEQUENCE_LENGTH; length++) {
    for (let start = 0; start + length <= words.length; start++) {
      const sequence = words.slice(start, start + length);
      const sequenceVariants = findSequenceVariants(index, sequence);
      if (sequenceVariants.length === 0) continue;
      const termWords = sequence.filter((word) => variantsByWord.has(word));
      for (const { postings, similarity } of sequenceVariants) {
        // Each word of the sequence matches its share of the variant.
        const share = { ...postings, weight: postings.weight / termWords.length };
        for (const word of termWords) {
          variantsByWord.get(word)?.push({ postings: share, similarity });
        }
      }
    }
  }

  return Array.from(variantsByWord, ([word, variants]) => ({
    variants: selectBestVariants(variants),
    isGeneric: GENERIC_WORDS.has(word),
  }));
}
