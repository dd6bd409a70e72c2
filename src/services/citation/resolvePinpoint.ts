import { parseParagraphs } from '@/services/content/parseParagraphs';
import { formatCount } from '@/services/format/formatCount';
import type { Paragraph, Section } from '@/types/content';

import type { PinpointStep } from './citationSyntax';
import { formatShortCitation } from './formatCitation';

export interface PinpointResolution {
  paragraphIndex: number | null;
  message: string | null;
}

/** The distinct enumerators at `depth` of the paragraphs' item paths. */
function getEnumerators(paragraphs: Paragraph[], depth: number): string[] {
  return [...new Set(paragraphs.flatMap(({ itemPath }) => itemPath[depth] ?? []))];
}

function selectParagraphs(
  section: Section,
  paragraphs: Paragraph[],
  step: PinpointStep,
  depth: number,
): Paragraph[] {
  if (step.kind === 'last') return paragraphs.slice(-1);
  if (step.kind === 'letter') {
    const enumerator = `(${step.letter})`;
    // Searching the text also finds lettered items that run on inside one paragraph.
    return paragraphs.filter(
      ({ itemPath, start, end }) =>
        itemPath.includes(enumerator) || section.text.slice(start, end).includes(enumerator),
    );
  }
  if (getEnumerators(paragraphs, depth).includes('(1)')) {
    return paragraphs.filter(({ itemPath }) => itemPath[depth] === `(${step.value})`);
  }
  return paragraphs.filter((_, index) => index + 1 === step.value);
}

function describeParagraphs(section: Section, paragraphs: Paragraph[], depth: number): string {
  const itemPath = paragraphs[0]?.itemPath.slice(0, depth) ?? [];
  if (itemPath.length < depth) return describeParagraphs(section, parseParagraphs(section.text), 0);
  const citation = formatShortCitation(section) + itemPath.join('');
  const enumerators = getEnumerators(paragraphs, depth);
  return enumerators.length > 1
    ? `${citation} has paragraphs ${enumerators[0]} to ${enumerators.at(-1)}`
    : `${citation} has ${formatCount(paragraphs.length, 'paragraph')}`;
}

export function resolvePinpoint(section: Section, pinpoint: PinpointStep[]): PinpointResolution {
  if (pinpoint.length === 0) return { paragraphIndex: null, message: null };
  let paragraphs = parseParagraphs(section.text);
  for (const [depth, step] of pinpoint.entries()) {
    const selectedParagraphs = selectParagraphs(section, paragraphs, step, depth);
    if (selectedParagraphs.length === 0) {
      return { paragraphIndex: null, message: describeParagraphs(section, paragraphs, depth) };
    }
    paragraphs = selectedParagraphs;
  }
  return { paragraphIndex: paragraphs[0]?.index ?? null, message: null };
}
