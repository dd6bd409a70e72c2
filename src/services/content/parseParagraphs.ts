import type { Paragraph } from '@/types/content';

export const PARAGRAPH_SEPARATOR = '\n\n';

const ENUMERATOR_PATTERN = /^\((?:\d+|[a-z])\)(?= )/;

function isNumericEnumerator(enumerator: string): boolean {
  return /\d/.test(enumerator);
}

/** A lettered item nests under the current numbered item; a numbered item is top-level. */
function getItemPath(enumerator: string, previousItemPath: string[]): string[] {
  if (isNumericEnumerator(enumerator)) return [enumerator];
  return [...previousItemPath.filter(isNumericEnumerator), enumerator];
}

/** Splits a section's text. An unnumbered paragraph after an item continues that item. */
export function parseParagraphs(sectionText: string): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let start = 0;
  let itemPath: string[] = [];
  let ordinal = 0;
  for (const text of sectionText.split(PARAGRAPH_SEPARATOR)) {
    const enumerator = ENUMERATOR_PATTERN.exec(text)?.[0] ?? null;
    if (enumerator) itemPath = getItemPath(enumerator, itemPath);
    ordinal = enumerator ? 1 : ordinal + 1;
    const bodyStart = enumerator ? start + enumerator.length + 1 : start;
    const end = start + text.length;
    paragraphs.push({
      index: paragraphs.length,
      start,
      end,
      enumerator,
      bodyStart,
      itemPath,
      ordinal,
    });
    start = end + PARAGRAPH_SEPARATOR.length;
  }
  return paragraphs;
}
