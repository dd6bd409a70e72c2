import type { BestMatch, TextMatch } from '@/types/search';

import type { SearchIndex } from '../createSearchIndex';
import { parseSearchQuery } from '../parseSearchQuery';
import { spellOutSymbols } from './figures';
import { matchTerm } from './matchTerm';
import { resolveTerms } from './resolveTerms';
import { scoreSections, type SectionScore } from './scoreSections';
import { createPhraseMatcher } from '../text/matchers';

const MIN_CANDIDATE_SCORE = 0.35;
const MIN_CONFIDENCE = 0.85;
const PRECISION_CONFIDENCE_FACTOR = 0.3;
/** One shared word is usually a coincidence ("sports car"), so it needs a high score. */
const MIN_SINGLE_TERM_SCORE = 0.95;
const MIN_SUBJECT_TERM_COUNT = 2;
const MIN_SECTION_TERM_COUNT = 3;

/** A shorter query names a subject; a longer one may be a passage recalled from the text. */
const MIN_PASSAGE_WORD_COUNT = 4;
const VERBATIM_BONUS_PER_TERM = 0.18;
const TEXT_MATCH_BONUS_PER_TERM = 0.08;

export interface Candidate extends BestMatch {
  score: number;
  /** False when the match may be a coincidence. */
  isConfident: boolean;
}

function isConfidentMatch(sectionScore: SectionScore, queryTermCount: number): boolean {
  const { score, termCount, bestSubject } = sectionScore;
  const hasEnoughTerms =
    (bestSubject?.termCount ?? 0) >= Math.min(queryTermCount, MIN_SUBJECT_TERM_COUNT) ||
    termCount >= MIN_SECTION_TERM_COUNT;
  if (!hasEnoughTerms) return score >= MIN_SINGLE_TERM_SCORE;
  return score + PRECISION_CONFIDENCE_FACTOR * (bestSubject?.precision ?? 0) >= MIN_CONFIDENCE;
}

/** Returns the bonus for each query term, keyed by section position. */
function computePassageBonuses(
  index: SearchIndex,
  words: string[],
  textMatches: TextMatch[],
): Map<number, number> {
  if (words.length < MIN_PASSAGE_WORD_COUNT) return new Map();
  const findPassage = createPhraseMatcher(words);
  const sharedBonus = TEXT_MATCH_BONUS_PER_TERM / textMatches.length;
  return new Map(
    textMatches.map(({ section: { position } }) => {
      const isVerbatim = findPassage(index.getNormalizedTexts()[position] ?? '', 0) !== null;
      return [position, isVerbatim ? VERBATIM_BONUS_PER_TERM : sharedBonus];
    }),
  );
}

/** Ranks the sections of every scope, best first. A query with a quoted phrase has none. */
export function rankCandidates(
  index: SearchIndex,
  queryText: string,
  textMatches: TextMatch[],
): Candidate[] {
  const { words, phrases } = parseSearchQuery(spellOutSymbols(queryText));
  if (words.length === 0 || phrases.length > 0) return [];

  const wordIndex = index.getWordIndex();
  const matches = resolveTerms(wordIndex, words).map((term) => matchTerm(wordIndex, term));
  const termCount = matches.filter((match) => !match.isGeneric).length;
  const passageBonuses = computePassageBonuses(index, words, textMatches);

  const candidates: Candidate[] = [];
  for (const sectionScore of scoreSections(wordIndex, matches)) {
    const { position, bestSubject } = sectionScore;
    const section = index.constitution.sections[position];
    const score = sectionScore.score + termCount * (passageBonuses.get(position) ?? 0);
    if (!section || score < MIN_CANDIDATE_SCORE) continue;
    const isConfident = isConfidentMatch({ ...sectionScore, score }, termCount);
    candidates.push({ section, topic: bestSubject?.subject.topic ?? null, score, isConfident });
  }
  return candidates.sort(
    (first, second) =>
      second.score - first.score || first.section.position - second.section.position,
  );
}
