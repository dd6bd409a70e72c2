import type { Occurrence, TermMatch } from './matchTerm';

/** How much of the query a subject or a section has. */
export interface Coverage {
  /** The sum of the matched terms' weights, each reduced when the term is inexact or infrequent. */
  weight: number;
  /** The number of matched terms that are not generic. */
  termCount: number;
}

export function computeCoverages(
  matches: TermMatch[],
  getOccurrences: (match: TermMatch) => Map<number, Occurrence>,
): Map<number, Coverage> {
  const coverages = new Map<number, Coverage>();
  for (const match of matches) {
    const termCount = match.isGeneric ? 0 : 1;
    getOccurrences(match).forEach(({ similarity, frequency }, id) => {
      const weight = (match.weight * similarity * frequency) / (frequency + 1);
      const coverage = coverages.get(id);
      if (coverage) {
        coverage.weight += weight;
        coverage.termCount += termCount;
      } else {
        coverages.set(id, { weight, termCount });
      }
    });
  }
  return coverages;
}
