import type { SectionScore } from './scoreSections';
import { LEGAL_QUESTION_WORDS } from '../words/stopWords';

const MIN_EXACT_PRECISION = 0.9;
const MIN_SUBJECT_TERM_COUNT = 2;
const MIN_SECTION_TERM_COUNT = 3;

const PRECISION_FACTOR = 0.3;
const LEGAL_QUESTION_BONUS = 0.15;
const MIN_CONFIDENCE = 0.85;
/** One word in common is usually a coincidence: "kitchen cabinet design". */
const MIN_SINGLE_TERM_CONFIDENCE = 1;

const PROVISION_NUMBER_PATTERN = /\b(?:art|article|sec|section) ?(?:\d|[ivx]{2,}\b)/;

type QueryKind = 'externalCitation' | 'legalQuestion' | 'other';

/** Citations of the Constitution are never ranked, so a provision number is another instrument's. */
export function classifyQuery(words: string[]): QueryKind {
  if (PROVISION_NUMBER_PATTERN.test(words.join(' '))) return 'externalCitation';
  return words.some((word) => LEGAL_QUESTION_WORDS.has(word)) ? 'legalQuestion' : 'other';
}

/** True when one subject has every query term, and the query has every word of its phrase. */
export function isExactSubjectMatch(
  { bestSubject }: SectionScore,
  queryTermCount: number,
): boolean {
  return bestSubject?.termCount === queryTermCount && bestSubject.precision >= MIN_EXACT_PRECISION;
}

/** Separates an answer from a section that only shares a word with an unrelated query. */
export function isConfidentMatch(
  sectionScore: SectionScore,
  queryTermCount: number,
  queryKind: QueryKind,
): boolean {
  if (queryTermCount === 0) return isExactSubjectMatch(sectionScore, queryTermCount);

  const { score, termCount, bestSubject } = sectionScore;
  const precision = bestSubject?.precision ?? 0;
  // The query must have a whole phrase, such as "Family Code": "civil" and "code" apart are noise.
  if (queryKind === 'externalCitation' && precision < MIN_EXACT_PRECISION) return false;
  const hasEnoughTerms =
    (bestSubject?.termCount ?? 0) >= Math.min(queryTermCount, MIN_SUBJECT_TERM_COUNT) ||
    termCount >= MIN_SECTION_TERM_COUNT;
  const confidence =
    score +
    PRECISION_FACTOR * precision +
    (queryKind === 'legalQuestion' ? LEGAL_QUESTION_BONUS : 0);
  return confidence >= (hasEnoughTerms ? MIN_CONFIDENCE : MIN_SINGLE_TERM_CONFIDENCE);
}
