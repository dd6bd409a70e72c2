import type { Subject, WordIndex } from '../buildWordIndex';
import { computeCoverages } from './coverage';
import type { TermMatch } from './matchTerm';

const PHRASE_COVERAGE_FACTOR = 0.15;
const PHRASE_PRECISION_FACTOR = 0.6;
const SUBJECT_COVERAGE_FACTOR = 0.45;
/** A label or caption outranks an alias that matches equally well. */
const LABEL_FACTOR = 1.05;

interface PhraseOverlap {
  queryWeight: number;
  phraseWeight: number;
}

interface PhraseScore {
  score: number;
  /** The share of the phrase's own words that the query has, from 0 to 1. */
  precision: number;
}

export interface SubjectScore extends PhraseScore {
  subject: Subject;
  termCount: number;
}

function computeOverlaps(matches: TermMatch[]): Map<number, PhraseOverlap> {
  const overlaps = new Map<number, PhraseOverlap>();
  for (const { weight, variantsByPhraseId } of matches) {
    variantsByPhraseId.forEach(({ postings, similarity }, phraseId) => {
      const overlap = overlaps.get(phraseId);
      overlaps.set(phraseId, {
        queryWeight: (overlap?.queryWeight ?? 0) + weight * similarity,
        phraseWeight: (overlap?.phraseWeight ?? 0) + postings.weight * similarity,
      });
    });
  }
  return overlaps;
}

/** Returns the score of each subject's best label, alias or caption, keyed by subject id. */
function scoreBestPhrases(index: WordIndex, matches: TermMatch[]): Map<number, PhraseScore> {
  const { phraseSubjectIds, phraseWeights, subjects } = index;
  const bestPhrases = new Map<number, PhraseScore>();
  computeOverlaps(matches).forEach(({ queryWeight, phraseWeight }, phraseId) => {
    const subjectId = phraseSubjectIds[phraseId] ?? 0;
    const precision = Math.min(1, phraseWeight / (phraseWeights[phraseId] ?? 1));
    const score =
      queryWeight *
      (PHRASE_COVERAGE_FACTOR + PHRASE_PRECISION_FACTOR * precision * precision) *
      (subjects[subjectId]?.firstPhraseId === phraseId ? LABEL_FACTOR : 1);
    if (score > (bestPhrases.get(subjectId)?.score ?? 0)) {
      bestPhrases.set(subjectId, { score, precision });
    }
  });
  return bestPhrases;
}

/** Scores each topic and caption by its best phrase, and by all of its phrases together. */
export function scoreSubjects(index: WordIndex, matches: TermMatch[]): SubjectScore[] {
  const coverages = computeCoverages(matches, (match) => match.occurrencesBySubjectId);
  const subjectScores: SubjectScore[] = [];
  scoreBestPhrases(index, matches).forEach(({ score, precision }, subjectId) => {
    const subject = index.subjects[subjectId];
    const coverage = coverages.get(subjectId);
    if (!subject || !coverage) return;
    subjectScores.push({
      subject,
      score: score + SUBJECT_COVERAGE_FACTOR * coverage.weight,
      precision,
      termCount: coverage.termCount,
    });
  });
  return subjectScores;
}
