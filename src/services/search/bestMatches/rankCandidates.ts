import type { BestMatch, TextMatch } from '@/types/search';

import type { SearchIndex } from '../createSearchIndex';
import { parseSearchQuery } from '../parseSearchQuery';
import { isConfidentMatch, isExactSubjectMatch } from './confidence';
import { matchTerm } from './matchTerm';
import { resolveTerms } from './resolveTerms';
import { scoreSections } from './scoreSections';
import { createPhraseMatcher } from '../text/matchers';
import { spellOutSymbols } from '../words/figures';
import { LEGAL_QUESTION_WORDS } from '../words/stopWords';

const MIN_CANDIDATE_SCORE = 0.35;

/** A shorter query names a subject; a longer one may be a passage recalled from the text. */
const MIN_PASSAGE_WORD_COUNT = 4;
const VERBATIM_BONUS_PER_TERM = 0.18;
const TEXT_MATCH_BONUS_PER_TERM = 0.08;

export interface Candidate extends BestMatch {
  score: number;
  /** False when the match may be a coincidence. */
  isConfident: boolean;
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
  const sectionScores = scoreSections(wordIndex, matches);
  const isSubjectName = sectionScores.some((score) => isExactSubjectMatch(score, termCount));
  const passageBonuses = computePassageBonuses(index, words, isSubjectName ? [] : textMatches);
  const isLegalQuestion = words.some((word) => LEGAL_QUESTION_WORDS.has(word));

  const candidates: Candidate[] = [];
  for (const sectionScore of sectionScores) {
    const { position, bestSubject } = sectionScore;
    const section = index.constitution.sections[position];
    const score = sectionScore.score + termCount * (passageBonuses.get(position) ?? 0);
    if (!section || score < MIN_CANDIDATE_SCORE) continue;
    const isConfident = isConfidentMatch({ ...sectionScore, score }, termCount, isLegalQuestion);
    candidates.push({ section, topic: bestSubject?.subject.topic ?? null, score, isConfident });
  }
  return candidates.sort(
    (first, second) =>
      second.score - first.score || first.section.position - second.section.position,
  );
}
