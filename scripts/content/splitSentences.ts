import { PARAGRAPH_SEPARATOR } from '@/services/content/parseParagraphs';

// The capital letter excludes abbreviations that precede a number, such as "No. 3".
const SENTENCE_BOUNDARY_PATTERN = /(?<=[.?!]”?) (?=[“(]?[A-Z])/;

export function splitSentences(sectionText: string): string[] {
  return sectionText
    .split(PARAGRAPH_SEPARATOR)
    .flatMap((paragraph) => paragraph.split(SENTENCE_BOUNDARY_PATTERN));
}
