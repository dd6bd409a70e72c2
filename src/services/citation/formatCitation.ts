import { PARAGRAPH_SEPARATOR, parseParagraphs } from '@/services/content/parseParagraphs';
import type { Paragraph, Section } from '@/types/content';

const CITATION_PREFIX = '1987 Const., ';

function getParagraph(section: Section, paragraphIndex: number): Paragraph {
  const paragraph = parseParagraphs(section.text)[paragraphIndex];
  if (!paragraph) {
    throw new RangeError(`Unknown paragraphIndex ${paragraphIndex} in section "${section.id}"`);
  }
  return paragraph;
}

/** Empty for a section's only paragraph, and for the lead-in of an enumerated list. */
function formatPinpoint(section: Section, paragraphIndex: number): string {
  const { itemPath, ordinal } = getParagraph(section, paragraphIndex);
  if (itemPath.length > 0) return itemPath.join('') + (ordinal > 1 ? `, par. ${ordinal}` : '');
  const paragraphs = parseParagraphs(section.text);
  const isLeadIn = paragraphs.some(({ enumerator }) => enumerator !== null);
  return isLeadIn || paragraphs.length === 1 ? '' : `, par. ${ordinal}`;
}

export function formatShortCitation(section: Section): string {
  if (section.articleId === null) return 'Preamble';
  if (section.number === null) return `Art. ${section.articleId}`;
  // The id carries a part letter only when the citation does: "IX-C-2", but "II-7".
  const articleLabel = section.id.slice(0, section.id.lastIndexOf('-'));
  return `Art. ${articleLabel}, Sec. ${section.number}`;
}

export function formatCitation(section: Section): string {
  return CITATION_PREFIX + formatShortCitation(section);
}

export function formatShortPinpointCitation(section: Section, paragraphIndex: number): string {
  return formatShortCitation(section) + formatPinpoint(section, paragraphIndex);
}

export function formatPinpointCitation(section: Section, paragraphIndex: number): string {
  return CITATION_PREFIX + formatShortPinpointCitation(section, paragraphIndex);
}

export function formatSectionQuotation(section: Section): string {
  return formatCitation(section) + PARAGRAPH_SEPARATOR + section.text;
}

export function formatParagraphQuotation(section: Section, paragraphIndex: number): string {
  const { start, end } = getParagraph(section, paragraphIndex);
  const citation = formatPinpointCitation(section, paragraphIndex);
  return citation + PARAGRAPH_SEPARATOR + section.text.slice(start, end);
}
