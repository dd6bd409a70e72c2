import { computeInverseFrequency, type WordIndex } from '../buildWordIndex';
import type { Term } from './resolveTerms';
import type { Variant } from './variants';

const GENERIC_TERM_FACTOR = 0.4;
/** A word in a section's text counts as this many occurrences in its topics' phrases. */
const TEXT_FREQUENCY = 1.5;
/** The share of a topic's occurrences that counts for a section other than the governing one. */
const SECONDARY_SECTION_SHARE = 0.3;

export interface Occurrence {
  /** The highest similarity among the variants that occur. */
  similarity: number;
  /** The number of occurrences, each weighted by its similarity and its source. */
  frequency: number;
}

export interface TermMatch {
  /** Higher for a term that fewer sections have, and highest for an unknown term. */
  weight: number;
  isGeneric: boolean;
  variantsByPhraseId: Map<number, Variant>;
  occurrencesBySubjectId: Map<number, Occurrence>;
  /** Covers a section's topics, caption, titles and text. */
  occurrencesByPosition: Map<number, Occurrence>;
}

function addOccurrence(
  occurrences: Map<number, Occurrence>,
  id: number,
  similarity: number,
  frequency: number,
): void {
  const occurrence = occurrences.get(id);
  if (occurrence) {
    occurrence.frequency += frequency;
    if (similarity > occurrence.similarity) occurrence.similarity = similarity;
  } else {
    occurrences.set(id, { similarity, frequency });
  }
}

function computeTermWeight(
  index: WordIndex,
  term: Term,
  occurrences: Map<number, Occurrence>,
): number {
  const bestSimilarity = term.variants[0]?.similarity ?? 1;
  let sectionCount = 0;
  occurrences.forEach(({ similarity, frequency }) => {
    sectionCount += Math.min(1, frequency) * (similarity / bestSimilarity) ** 2;
  });
  // The square root keeps one rare, incidental word from outweighing the rest of a question.
  const weight = Math.sqrt(computeInverseFrequency(sectionCount, index.sectionCount));
  return term.isGeneric ? weight * GENERIC_TERM_FACTOR : weight;
}

/** Finds the phrases, subjects and sections that have a variant of `term`. */
export function matchTerm(index: WordIndex, term: Term): TermMatch {
  const variantsByPhraseId = new Map<number, Variant>();
  const occurrencesBySubjectId = new Map<number, Occurrence>();
  const occurrencesByPosition = new Map<number, Occurrence>();

  for (const variant of term.variants) {
    const { postings, similarity } = variant;
    postings.phraseIds.forEach((phraseId) => {
      if (variantsByPhraseId.has(phraseId)) return;
      variantsByPhraseId.set(phraseId, variant);
      const subjectId = index.phraseSubjectIds[phraseId] ?? 0;
      addOccurrence(occurrencesBySubjectId, subjectId, similarity, similarity);
    });
    postings.positions.forEach((position) => {
      if (occurrencesByPosition.has(position)) return;
      addOccurrence(occurrencesByPosition, position, similarity, similarity * TEXT_FREQUENCY);
    });
  }

  occurrencesBySubjectId.forEach(({ similarity, frequency }, subjectId) => {
    index.subjects[subjectId]?.positions.forEach((position, rank) => {
      const share = rank === 0 ? 1 : SECONDARY_SECTION_SHARE;
      addOccurrence(occurrencesByPosition, position, similarity, frequency * share);
    });
  });

  return {
    weight: computeTermWeight(index, term, occurrencesByPosition),
    isGeneric: term.isGeneric,
    variantsByPhraseId,
    occurrencesBySubjectId,
    occurrencesByPosition,
  };
}
