import type { BestMatch, TextMatch } from '@/types/search';

import type { SearchIndex } from '../createSearchIndex';
import { parseSearchQuery } from '../parseSearchQuery';
import { classifyQuery, isConfidentMatch, isExactSubjectMatch } from './confidence';
import { matchTerm } from './matchTerm';
import { resolveTerms } from './resolveTerms';
import { scoreSections } from './scoreSections';
import { replaceSoundAlikes } from './soundAlikes';
import { createPhraseMatcher } from '../text/matchers';
import { spellOutSymbols } from '../words/figures';

const MIN_CANDIDATE_SCORE = 0.35;

/** A shorter query names a subject; a longer one may be a passage recalled from the text. */
const MIN_PASSAGE_WORD_COUNT = 4;
const VERBATIM_BONUS_PER_TERM = 0.18;
const TEXT_MATCH_BONUS_PER_TERM = 0.08;

export interface Candidate extends BestMatch {
  score: number;
  /** False when the match may be a coincidence. */
  isConfident: boolean;
  /** True when the topic's label or the caption has every query term. */
  isLabelMatch: boolean;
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

function rankWords(index: SearchIndex, words: string[], textMatches: TextMatch[]): Candidate[] {
  const wordIndex = index.getWordIndex();
  const matches = resolveTerms(wordIndex, words).map((term) => matchTerm(wordIndex, term));
  const specificMatches = matches.filter((match) => !match.isGeneric);
  const termCount = specificMatches.length;
  const sectionScores = scoreSections(wordIndex, matches);
  const isSubjectName = sectionScores.some((score) => isExactSubjectMatch(score, termCount));
  const passageBonuses = computePassageBonuses(index, words, isSubjectName ? [] : textMatches);
  const queryKind = classifyQuery(words);

  const candidates: Candidate[] = [];
  for (const sectionScore of sectionScores) {
    const { position, bestSubject } = sectionScore;
    const section = index.constitution.sections[position];
    const score = sectionScore.score + termCount * (passageBonuses.get(position) ?? 0);
    if (!section || score < MIN_CANDIDATE_SCORE) continue;
    const isConfident = isConfidentMatch({ ...sectionScore, score }, termCount, queryKind);
    const subject = bestSubject?.subject;
    const isLabelMatch =
      subject !== undefined &&
      specificMatches.every((match) => match.variantsByPhraseId.has(subject.firstPhraseId));
    candidates.push({ section, topic: subject?.topic ?? null, score, isConfident, isLabelMatch });
  }
  return candidates.sort(
    (first, second) =>
      second.score - first.score || first.section.position - second.section.position,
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

  const candidates = rankWords(index, words, textMatches);
  if (textMatches.length > 0 || candidates.some(({ isConfident }) => isConfident)) {
    return candidates;
  }
  const respelledWords = replaceSoundAlikes(index.getWordIndex(), words);
  const isRespelled = respelledWords.some((word) => !words.includes(word));
  return isRespelled ? rankWords(index, respelledWords, textMatches) : candidates;
}
