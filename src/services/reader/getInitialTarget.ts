import { clampNumber } from '@/services/clampNumber';
import type { Paragraph, TextRange } from '@/types/content';
import type { ReaderParams, ScrollTarget } from '@/types/reader';

import { TOP_TARGET } from './scrollGeometry';

const PARAGRAPH_TOP_MARGIN = 16;
const NOTE_TOP_MARGIN = 40;
/** Shows the lines before a match, and absorbs the error of estimating its line. */
const CONTEXT_TOP_MARGIN = 140;

/** Nested text has no layout, so a match is located by its share of the paragraph's characters. */
function getMatchTarget(paragraphs: Paragraph[], match: TextRange): ScrollTarget {
  const paragraph = paragraphs.find(({ end }) => match.start < end);
  if (!paragraph) return TOP_TARGET;
  return {
    kind: 'paragraph',
    paragraphIndex: paragraph.index,
    paragraphFraction: (match.start - paragraph.start) / (paragraph.end - paragraph.start),
    topMargin: CONTEXT_TOP_MARGIN,
    canStayAtTop: true,
  };
}

/** Where the Reader opens. `params` can come from a link, so invalid values are ignored. */
export function getInitialTarget(
  params: ReaderParams,
  paragraphs: Paragraph[],
  highlights: TextRange[],
): ScrollTarget {
  const [firstMatch] = highlights;
  if (firstMatch) return getMatchTarget(paragraphs, firstMatch);

  if (params.anchor === 'note') {
    const paragraphIndex = paragraphs.length - 1;
    return {
      kind: 'paragraph',
      paragraphIndex,
      paragraphFraction: 1,
      topMargin: NOTE_TOP_MARGIN,
    };
  }

  const paragraphIndex = paragraphs[Number(params.paragraphIndex)]?.index;
  if (paragraphIndex !== undefined) {
    return {
      kind: 'paragraph',
      paragraphIndex,
      paragraphFraction: 0,
      topMargin: PARAGRAPH_TOP_MARGIN,
    };
  }

  return {
    kind: 'fraction',
    scrollFraction: clampNumber(Number(params.scrollFraction) || 0, 0, 1),
  };
}
