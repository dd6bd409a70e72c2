import * as fc from 'fast-check';

import {
  getScrollFraction,
  getTargetAtOffset,
  getTargetOffset,
  isLayoutComplete,
} from '@/services/reader/scrollGeometry';

import { assertProperty } from '../../support/assertProperty';

function createLayout(paragraphHeights: number[], heightBelowText = 500) {
  return {
    headerHeight: 50,
    footerHeight: 100,
    viewportHeight: 600,
    headingHeight: 100,
    paragraphHeights,
    contentHeight: paragraphHeights.reduce((sum, height) => sum + height, 100 + heightBelowText),
  };
}

const paragraphHeights = fc.array(fc.integer({ min: 20, max: 900 }), { minLength: 1 });
const fraction = fc.nat(1000).map((value) => value / 1000);

it.each([
  [-40, 0],
  [600, 0.6],
  [1000, 1],
  [1400, 1],
])(
  'maps offset %i to scrollFraction %d, whatever is below the text',
  (offset, expectedFraction) => {
    expect(getScrollFraction(createLayout([700, 700], 500), offset)).toBe(expectedFraction);
    expect(getScrollFraction(createLayout([700, 700], 3000), offset)).toBe(expectedFraction);
  },
);

it('counts text that fits as fully read, and restores it at the top', () => {
  const layout = createLayout([200], 2000);

  expect(getScrollFraction(layout, 0)).toBe(1);
  expect(getTargetOffset(layout, { kind: 'fraction', scrollFraction: 1 })).toBe(0);
});

it('limits a target to the end of the content', () => {
  const target = {
    kind: 'paragraph',
    paragraphIndex: 1,
    paragraphFraction: 1,
    topMargin: 0,
  } as const;

  expect(getTargetOffset(createLayout([700, 100], 100), target)).toBe(400);
});

it('keeps the same point of a paragraph under the header after a resize', () => {
  const target = getTargetAtOffset(createLayout([400, 400, 400]), 650);

  expect(getTargetOffset(createLayout([600, 600, 600]), target)).toBe(950);
});

it.each([
  [[200, 200], true],
  [[200, 0], false],
])('for paragraphHeights %j reports isLayoutComplete as %s', (heights, isComplete) => {
  expect(isLayoutComplete(createLayout(heights))).toBe(isComplete);
});

it('converts any offset to a target and back', () => {
  assertProperty(
    fc.property(paragraphHeights, fraction, (heights, offsetFraction) => {
      const layout = createLayout(heights, 900);
      const offset = offsetFraction * (layout.contentHeight - layout.viewportHeight);

      expect(getTargetOffset(layout, getTargetAtOffset(layout, offset))).toBeCloseTo(offset);
    }),
  );
});

it('converts any scrollFraction of a long section to an offset and back', () => {
  assertProperty(
    fc.property(paragraphHeights, fraction, (heights, scrollFraction) => {
      const layout = createLayout([600, ...heights]);

      const offset = getTargetOffset(layout, { kind: 'fraction', scrollFraction });

      expect(getScrollFraction(layout, offset)).toBeCloseTo(scrollFraction, 6);
    }),
  );
});
