import { clampNumber } from '@/services/clampNumber';
import type { PageLayout, ScrollTarget } from '@/types/reader';

export const TOP_TARGET: ScrollTarget = { kind: 'fraction', scrollFraction: 0 };

export function isLayoutComplete(layout: PageLayout): boolean {
  const { viewportHeight, contentHeight, headingHeight, paragraphHeights } = layout;
  return [viewportHeight, contentHeight, headingHeight, ...paragraphHeights].every(
    (height) => height > 0,
  );
}

function getParagraphTop(layout: PageLayout, paragraphIndex: number): number {
  return layout.paragraphHeights
    .slice(0, paragraphIndex)
    .reduce((top, height) => top + height, layout.headingHeight);
}

/** The offset at which the text's last line clears the footer; 0 when the text fits. */
function getTextEndOffset(layout: PageLayout): number {
  const textBottom = getParagraphTop(layout, layout.paragraphHeights.length);
  return Math.max(0, textBottom + layout.footerHeight - layout.viewportHeight);
}

/** Progress through the section's text, excluding the note and topics under it. */
export function getScrollFraction(layout: PageLayout, scrollOffset: number): number {
  const textEndOffset = getTextEndOffset(layout);
  return textEndOffset === 0 ? 1 : clampNumber(scrollOffset / textEndOffset, 0, 1);
}

export function getTargetOffset(layout: PageLayout, target: ScrollTarget): number {
  if (target.kind === 'fraction') return target.scrollFraction * getTextEndOffset(layout);
  const { paragraphIndex, paragraphFraction, topMargin } = target;
  const paragraphHeight = layout.paragraphHeights[paragraphIndex] ?? 0;
  const targetY = getParagraphTop(layout, paragraphIndex) + paragraphFraction * paragraphHeight;
  const isVisibleAtTop = targetY + topMargin < layout.viewportHeight - layout.footerHeight;
  if (target.canStayAtTop && isVisibleAtTop) return 0;
  const maxOffset = Math.max(0, layout.contentHeight - layout.viewportHeight);
  return clampNumber(targetY - layout.headerHeight - topMargin, 0, maxOffset);
}

/** The inverse of `getTargetOffset`: the point of the text that is directly under the header. */
export function getTargetAtOffset(layout: PageLayout, scrollOffset: number): ScrollTarget {
  const visibleTop = scrollOffset + layout.headerHeight;
  let paragraphTop = layout.headingHeight;
  for (const [paragraphIndex, height] of layout.paragraphHeights.entries()) {
    const isLast = paragraphIndex === layout.paragraphHeights.length - 1;
    if (isLast || visibleTop < paragraphTop + height) {
      const paragraphFraction = clampNumber((visibleTop - paragraphTop) / height, 0, 1);
      const topMargin = paragraphTop + paragraphFraction * height - visibleTop;
      return { kind: 'paragraph', paragraphIndex, paragraphFraction, topMargin };
    }
    paragraphTop += height;
  }
  return TOP_TARGET;
}
