import type { WordIndex } from '../buildWordIndex';
import { listInflections } from '../words/inflections';
import { splitWords } from '../words/normalizeText';
import { FILLER_WORDS } from '../words/stopWords';

/** Shorter words share their consonants with too many others: "bill", "bail" and "ball". */
const MIN_WORD_LENGTH = 6;

/** Returns the consonant sounds of `word`: "nklr" for both "nuclear" and "nucular". */
function computePhoneticKey(word: string): string {
  return word
    .replace(/c(?=[eiy])|t(?=i[aou])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/ph/g, 'f')
    .replace(/([a-z])(?=\1)|g(?=[hn])|[aeiouhwy]/g, '');
}

/** Returns the words of the phrases that have a form of one of `words`. */
function listCollocates({ postingsByWord, phraseTexts }: WordIndex, words: string[]): string[] {
  const phrases = words
    .flatMap(listInflections)
    .flatMap((form) => postingsByWord.get(form)?.phraseIds ?? [])
    .map((phraseId) => phraseTexts[phraseId]);
  return [...new Set(splitWords(phrases.join(' ')))];
}

/** Replaces each word by a sound-alike that shares a phrase with an adjacent significant word. */
export function replaceSoundAlikes(index: WordIndex, words: string[]): string[] {
  const significantWords = words.filter((word) => !FILLER_WORDS.has(word));
  return words.map((word) => {
    const wordIndex = significantWords.indexOf(word);
    if (wordIndex === -1 || word.length < MIN_WORD_LENGTH) return word;
    const adjacentWords = significantWords.filter(
      (_, otherIndex) => Math.abs(otherIndex - wordIndex) === 1,
    );
    const collocates = listCollocates(index, adjacentWords);
    if (collocates.includes(word)) return word;
    const key = computePhoneticKey(word);
    const soundAlike = collocates.find(
      (collocate) => collocate.length >= MIN_WORD_LENGTH && computePhoneticKey(collocate) === key,
    );
    return soundAlike ?? word;
  });
}
