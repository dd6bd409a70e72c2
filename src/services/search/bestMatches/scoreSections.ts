import type { WordIndex } from '../buildWordIndex';
import { computeCoverages } from './coverage';
import type { TermMatch } from './matchTerm';
import { scoreSubjects, type SubjectScore } from './scoreSubjects';

const SECTION_COVERAGE_FACTOR = 0.8;
/** The share of a topic's score that its second section gets; the governing section gets all. */
const SECONDARY_SECTION_FACTOR = 0.8;
const RANK_DECAY = 0.98;

export interface SectionScore {
  position: number;
  /** Near 2 when the query equals a label and all of the section's topics repeat its words. */
  score: number;
  /** The number of terms that the section's topics, caption, titles and text have in all. */
  termCount: number;
  bestSubject: SubjectScore | null;
}

interface SubjectShare {
  subjectScore: SubjectScore;
  score: number;
}

function selectBestSubjects(subjectScores: SubjectScore[]): Map<number, SubjectShare> {
  const sharesByPosition = new Map<number, SubjectShare>();
  for (const subjectScore of subjectScores) {
    let { score } = subjectScore;
    subjectScore.subject.positions.forEach((position, rank) => {
      if (score > (sharesByPosition.get(position)?.score ?? 0)) {
        sharesByPosition.set(position, { subjectScore, score });
      }
      score *= rank === 0 ? SECONDARY_SECTION_FACTOR : RANK_DECAY;
    });
  }
  return sharesByPosition;
}

/** Scores each section by its best subject, and by everything that is indexed for it. */
export function scoreSections(index: WordIndex, matches: TermMatch[]): SectionScore[] {
  const queryWeight = matches.reduce((sum, match) => sum + match.weight, 0);
  const sharesByPosition = selectBestSubjects(scoreSubjects(index, matches));
  const coverages = computeCoverages(matches, (match) => match.occurrencesByPosition);
  const sectionScores: SectionScore[] = [];
  coverages.forEach(({ weight, termCount }, position) => {
    const share = sharesByPosition.get(position);
    sectionScores.push({
      position,
      score: ((share?.score ?? 0) + SECTION_COVERAGE_FACTOR * weight) / queryWeight,
      termCount,
      bestSubject: share?.subjectScore ?? null,
    });
  });
  return sectionScores;
}
