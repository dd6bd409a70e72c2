import { PARAGRAPH_SEPARATOR } from '@/services/content/parseParagraphs';
import type { Article, Part, Section } from '@/types/content';

export type SourceArticle = Pick<Article, 'id' | 'title'>;
export type SourcePart = Omit<Part, 'title'>;
export type SourceSection = Pick<Section, 'id' | 'articleId' | 'partId' | 'number' | 'text'>;

export interface SourceDocument {
  articles: SourceArticle[];
  parts: SourcePart[];
  sections: SourceSection[];
}

const TITLE_LINE_COUNT = 2;
const UNIT_START_PATTERN = /^(?=\*\*(?:PREAMBLE|ARTICLE [IVX]+)\*\*$)/m;
const BOLD_LINE_PATTERN = /^\*\*[^*]+\*\*$/;
const SECTION_LABEL_PATTERN = /^SECTION (\d+)\. /;
export const PART_LETTER_PATTERN = /^([A-Z])\. /;

function splitLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

function removeBoldMarkers(line: string): string {
  return line.replaceAll('**', '');
}

function createPart(articleId: string, order: number, heading: string): SourcePart {
  const letter = PART_LETTER_PATTERN.exec(heading)?.[1] ?? null;
  return { id: `${articleId}-${letter ?? `P${order}`}`, articleId, order, heading, letter };
}

function createSection(
  articleId: string,
  part: SourcePart | undefined,
  line: string,
): SourceSection {
  const numberText = SECTION_LABEL_PATTERN.exec(line)?.[1];
  const idPrefix = part?.letter ? part.id : articleId;
  return {
    id: numberText ? `${idPrefix}-${numberText}` : idPrefix,
    articleId,
    partId: part?.id ?? null,
    number: numberText ? Number(numberText) : null,
    text: line.replace(SECTION_LABEL_PATTERN, ''),
  };
}

function parseArticleBody(articleId: string, lines: string[]): Omit<SourceDocument, 'articles'> {
  const parts: SourcePart[] = [];
  const sections: SourceSection[] = [];
  for (const rawLine of lines) {
    const line = removeBoldMarkers(rawLine);
    const currentSection = sections.at(-1);
    if (BOLD_LINE_PATTERN.test(rawLine)) {
      parts.push(createPart(articleId, parts.length + 1, line));
    } else if (!currentSection || SECTION_LABEL_PATTERN.test(line)) {
      sections.push(createSection(articleId, parts.at(-1), line));
    } else {
      currentSection.text += PARAGRAPH_SEPARATOR + line;
    }
  }
  return { parts, sections };
}

/** Parses the source transcription; docs/content.md describes its format. */
export function parseSource(sourceText: string): SourceDocument {
  const document: SourceDocument = { articles: [], parts: [], sections: [] };
  // The last line is the ratification date.
  const body = splitLines(sourceText).slice(TITLE_LINE_COUNT, -1).join('\n');
  for (const unit of body.split(UNIT_START_PATTERN)) {
    const [unitLine = '', ...lines] = splitLines(unit);
    if (unitLine === '**PREAMBLE**') {
      const text = removeBoldMarkers(lines.join(PARAGRAPH_SEPARATOR));
      document.sections.push({ id: 'PRE', articleId: null, partId: null, number: null, text });
      continue;
    }
    const id = removeBoldMarkers(unitLine).replace('ARTICLE ', '');
    const [titleLine = '', ...bodyLines] = lines;
    const { parts, sections } = parseArticleBody(id, bodyLines);
    document.articles.push({ id, title: removeBoldMarkers(titleLine) });
    document.parts.push(...parts);
    document.sections.push(...sections);
  }
  return document;
}
