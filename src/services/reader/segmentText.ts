import type { TextRange } from '@/types/content';
import type { TextSegment } from '@/types/reader';

import type { LinkRange } from './findParagraphLinks';

/** Splits `bounds` of `text` at every edge of a highlight or a link. */
export function segmentText(
  text: string,
  bounds: TextRange,
  highlights: TextRange[],
  links: LinkRange[] = [],
): TextSegment[] {
  const innerOffsets = [...highlights, ...links]
    .flatMap(({ start, end }) => [start, end])
    .filter((offset) => offset > bounds.start && offset < bounds.end);
  const startOffsets = [bounds.start, ...new Set(innerOffsets)].sort(
    (first, second) => first - second,
  );

  return startOffsets.map((start, index) => {
    const containsStart = (range: TextRange): boolean => range.start <= start && start < range.end;
    return {
      start,
      text: text.slice(start, startOffsets[index + 1] ?? bounds.end),
      isHighlighted: highlights.some(containsStart),
      linkTargetId: links.find(containsStart)?.targetId ?? null,
    };
  });
}
