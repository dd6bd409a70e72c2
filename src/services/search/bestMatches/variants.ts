import type { Postings, WordIndex } from '../buildWordIndex';
import { findCorrections, isLikelyTypo } from './corrections';
import { findDerivations } from './derivations';
import { findSynonyms } from './synonyms';
import { findWordsByPrefix } from '../words/findWordsByPrefix';
import { findVerbBases, listInflections } from '../words/inflections';
import { FILLER_WORDS } from '../words/stopWords';

/** An indexed word, or group of words, that a query word may stand for. */
export interface Variant {
  postings: Postings;
  /** From 0 to 1, where 1 is the word as typed. */
  similarity: number;
}

const SIMILARITY = {
  exact: 1,
  /** An inflection, an abbreviation or another spelling. */
  equivalent: 0.95,
  baseForm: 0.85,
  completion: 0.85,
  derivation: 0.8,
  correction: 0.8,
  synonym: 0.75,
  /** A completion or correction of a word that is probably right as typed. */
  unlikely: 0.5,
};

const MIN_COMPOUND_PART_LENGTH = 2;
const MIN_PREFIX_LENGTH = 4;
/** The Filipino linker, as in "karapatang" (karapatan) and "libreng" (libre). */
const LINKER_PATTERN = /[aeou]ng$/;

function lookUpWords(index: WordIndex, words: string[], similarity: number): Variant[] {
  const variants: Variant[] = [];
  for (const word of words) {
    const postings = index.postingsByWord.get(word);
    if (postings && !FILLER_WORDS.has(word)) variants.push({ postings, similarity });
  }
  return variants;
}

function intersectIds(firstIds: number[], secondIds: number[]): number[] {
  const secondIdSet = new Set(secondIds);
  return firstIds.filter((id) => secondIdSet.has(id));
}

/** Returns one variant for the phrases and sections that have all of `words`, if a phrase does. */
function lookUpWordGroup(index: WordIndex, words: string[], similarity: number): Variant[] {
  const members = lookUpWords(index, words, similarity).map((variant) => variant.postings);
  if (members.length < words.length) return [];
  const postings = members.reduce((first, second) => ({
    phraseIds: intersectIds(first.phraseIds, second.phraseIds),
    positions: intersectIds(first.positions, second.positions),
    weight: first.weight + second.weight,
  }));
  return postings.phraseIds.length > 0 ? [{ postings, similarity }] : [];
}

function lookUpSynonyms(index: WordIndex, forms: string[]): Variant[] {
  return forms.flatMap(findSynonyms).flatMap(({ text, isEquivalent }) => {
    const similarity = isEquivalent ? SIMILARITY.equivalent : SIMILARITY.synonym;
    if (!text.includes(' ')) return lookUpWords(index, listInflections(text), similarity);
    const words = text.split(' ').filter((word) => !FILLER_WORDS.has(word));
    return lookUpWordGroup(index, words, similarity);
  });
}

function lookUpRelatedWords(index: WordIndex, word: string): Variant[] {
  const linkerBases = LINKER_PATTERN.test(word) ? [word.slice(0, -1), word.slice(0, -2)] : [];
  const linkedForms = [word.endsWith('n') ? `${word}g` : `${word}ng`];
  const inflections = [word, ...findVerbBases(word)].flatMap(listInflections);
  const forms = [...new Set([...inflections, ...linkerBases, ...linkedForms])];
  return [
    ...lookUpWords(index, [word], SIMILARITY.exact),
    ...lookUpWords(index, listInflections(word), SIMILARITY.equivalent),
    ...lookUpWords(index, forms, SIMILARITY.baseForm),
    ...lookUpWords(index, findDerivations(index.vocabulary, word), SIMILARITY.derivation),
    ...lookUpSynonyms(index, forms),
  ];
}

function lookUpCompoundParts(index: WordIndex, word: string): Variant[] {
  const variants: Variant[] = [];
  for (let cut = MIN_COMPOUND_PART_LENGTH; cut <= word.length - MIN_COMPOUND_PART_LENGTH; cut++) {
    variants.push(
      ...lookUpWordGroup(index, [word.slice(0, cut), word.slice(cut)], SIMILARITY.equivalent),
    );
  }
  return variants;
}

function lookUpCorrections(index: WordIndex, word: string): Variant[] {
  return findCorrections(index, word).flatMap((correction) => {
    const factor = isLikelyTypo(word, correction) ? SIMILARITY.correction : SIMILARITY.unlikely;
    return lookUpRelatedWords(index, correction).map(({ postings, similarity }) => ({
      postings,
      similarity: similarity * factor,
    }));
  });
}

/** `isLastWord` marks the word that the user may still be typing. */
export function findWordVariants(index: WordIndex, word: string, isLastWord: boolean): Variant[] {
  const variants = [...lookUpRelatedWords(index, word), ...lookUpCompoundParts(index, word)];
  const isKnownWord =
    variants.some(({ similarity }) => similarity >= SIMILARITY.baseForm) ||
    findSynonyms(word).length > 0;
  const canBePrefix = isLastWord || (!isKnownWord && word.length >= MIN_PREFIX_LENGTH);
  const completions = canBePrefix ? findWordsByPrefix(index.vocabulary, word) : [];
  const isUnfinished = isLastWord && !isKnownWord;
  return variants.concat(
    lookUpWords(index, completions, isUnfinished ? SIMILARITY.completion : SIMILARITY.unlikely),
    isKnownWord ? [] : lookUpCorrections(index, word),
  );
}

/** Returns the variants of adjacent words read as one term: "party list", "supreme court". */
export function findSequenceVariants(index: WordIndex, words: string[]): Variant[] {
  return [
    ...lookUpWords(index, listInflections(words.join('')), SIMILARITY.equivalent),
    ...lookUpSynonyms(index, [words.join(' ')]),
  ];
}
