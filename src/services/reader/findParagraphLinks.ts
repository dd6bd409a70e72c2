import type { CrossReference, Paragraph, Section, TextRange } from '@/types/content';

export type LinkRange = CrossReference & TextRange;

/** The cross-references inside `paragraph`, with their ranges in the section's text. */
export function findParagraphLinks(section: Section, paragraph: Paragraph): LinkRange[] {
  return section.crossReferences
    .map((reference) => {
      const start = section.text.indexOf(reference.phrase);
      return { ...reference, start, end: start + reference.phrase.length };
    })
    .filter(({ start }) => start >= paragraph.start && start < paragraph.end);
}
