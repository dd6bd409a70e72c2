import type { Erratum } from './editorialData';
import type { SourceDocument } from './parseSource';

export function countOccurrences(text: string, phrase: string): number {
  return text.split(phrase).length - 1;
}

function correctText(targetId: string, text: string, errata: Erratum[]): string {
  let result = text;
  for (const erratum of errata.filter((entry) => entry.targetId === targetId)) {
    const matchCount = countOccurrences(result, erratum.sourceText);
    if (matchCount !== 1) {
      throw new Error(
        `Erratum sourceText "${erratum.sourceText}" matches ${matchCount} times in "${targetId}", ` +
          'expected 1. Correct it in content/errata.json.',
      );
    }
    result = result.split(erratum.sourceText).join(erratum.correctedText);
  }
  return result;
}

export function applyErrata(document: SourceDocument, errata: Erratum[]): SourceDocument {
  const targetIds = new Set([...document.sections, ...document.parts].map(({ id }) => id));
  const unknownErratum = errata.find(({ targetId }) => !targetIds.has(targetId));
  if (unknownErratum) {
    throw new Error(
      `Unknown targetId "${unknownErratum.targetId}". Correct it in content/errata.json.`,
    );
  }
  return {
    articles: document.articles,
    parts: document.parts.map((part) => ({
      ...part,
      heading: correctText(part.id, part.heading, errata),
    })),
    sections: document.sections.map((section) => ({
      ...section,
      text: correctText(section.id, section.text, errata),
    })),
  };
}
