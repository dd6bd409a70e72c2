import { parseSearchQuery } from '../parseSearchQuery';
import { hasAllHits } from './hits';
import {
  createCompoundMatcher,
  createPhraseMatcher,
  createPrefixMatcher,
  createSubstringMatcher,
  createWordMatcher,
  type Matcher,
} from './matchers';
import { findVerbBases, listInflections } from '../words/inflections';
import { FILLER_WORDS, GENERIC_WORDS, STOP_WORDS } from '../words/stopWords';

/** Thai, Lao, Burmese, Khmer, Japanese and Chinese put no space between words. */
const UNSPACED_SCRIPT_PATTERN =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;

export interface QueryMatchers {
  /** One for each phrase and word that a text match must have. */
  required: Matcher[];
  /** The members of `required` that are not filler or generic words. */
  keywords: Matcher[];
}

function hasHit(texts: string[], matcher: Matcher): boolean {
  return texts.some((text) => matcher(text, 0) !== null);
}

function createInflectionMatcher(word: string): Matcher {
  return createWordMatcher(STOP_WORDS.has(word) ? [word] : listInflections(word));
}

/** True for "re election" when `texts` have "reelection" and no text has both words. */
function isSplitCompound(texts: string[], firstWord: string, secondWord: string): boolean {
  if (STOP_WORDS.has(firstWord) || STOP_WORDS.has(secondWord)) return false;
  if (!hasHit(texts, createInflectionMatcher(firstWord + secondWord))) return false;
  const matchers = [firstWord, secondWord].map(createInflectionMatcher);
  return !texts.some((text) => hasAllHits(text, matchers));
}

function joinCompounds(texts: string[], words: string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1);
    if (previousWord !== undefined && isSplitCompound(texts, previousWord, word)) {
      joinedWords[joinedWords.length - 1] = previousWord + word;
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}

/** Returns the strictest reading of `word` that has a hit in `texts`, or else the loosest. */
function resolveWord(texts: string[], word: string): Matcher {
  if (UNSPACED_SCRIPT_PATTERN.test(word)) return createSubstringMatcher(word);
  // The verb base is a fallback only: otherwise "housing" would find "House".
  const baseForms = findVerbBases(word).flatMap(listInflections);
  const matchers = [
    createInflectionMatcher(word),
    ...(baseForms.length > 0 ? [createWordMatcher(baseForms)] : []),
    createPrefixMatcher(word),
  ];
  return (
    matchers.find((matcher) => hasHit(texts, matcher)) ??
    createCompoundMatcher(listInflections(word))
  );
}

function resolvePhrase(words: string[]): Matcher {
  const phrase = words.join(' ');
  return UNSPACED_SCRIPT_PATTERN.test(phrase)
    ? createSubstringMatcher(phrase)
    : createPhraseMatcher(words);
}

export function resolveMatchers(normalizedTexts: string[], queryText: string): QueryMatchers {
  const { words, phrases } = parseSearchQuery(queryText);
  const uniqueWords = [...new Set(joinCompounds(normalizedTexts, words))];
  const significantWords = uniqueWords.filter((word) => !STOP_WORDS.has(word));
  const hasOnlyStopWords = significantWords.length === 0 && phrases.length === 0;

  const required = phrases.map(resolvePhrase);
  const keywords = [...required];
  for (const word of hasOnlyStopWords ? uniqueWords : significantWords) {
    const matcher = resolveWord(normalizedTexts, word);
    required.push(matcher);
    if (!FILLER_WORDS.has(word) && !GENERIC_WORDS.has(word)) keywords.push(matcher);
  }
  return { required, keywords };
}
