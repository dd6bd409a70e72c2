import type { BestMatch, SearchScope } from '@/types/search';

import { isSectionInScope } from '../scopes';
import type { Candidate } from './rankCandidates';

const MAX_BEST_MATCH_COUNT = 3;
/** A row that scores less than this share of the first row's score is omitted. */
const MIN_SCORE_RATIO = 0.5;
/** The share of the best score in any scope that a match on aliases or text alone needs. */
const MIN_ALIAS_SCORE_RATIO = 0.65;

/** True when a candidate only mentions what a section outside the scope answers. */
function isIncidentalMatch({ score, isLabelMatch }: Candidate, unscopedScore: number): boolean {
  return score < unscopedScore * (isLabelMatch ? MIN_SCORE_RATIO : MIN_ALIAS_SCORE_RATIO);
}

export function selectBestMatches(candidates: Candidate[], scope: SearchScope): BestMatch[] {
  const topCandidates = candidates
    .filter(({ section }) => isSectionInScope(section, scope))
    .slice(0, MAX_BEST_MATCH_COUNT);
  const unscopedScore = candidates[0]?.score ?? 0;
  if (topCandidates.every((candidate) => isIncidentalMatch(candidate, unscopedScore))) return [];
  if (!topCandidates.some((candidate) => candidate.isConfident)) return [];
  const minScore = MIN_SCORE_RATIO * (topCandidates[0]?.score ?? 0);
  return topCandidates
    .filter(({ score }) => score >= minScore)
    .map(({ section, topic }) => ({ section, topic }));
}
