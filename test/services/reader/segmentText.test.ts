import * as fc from 'fast-check';

import { parseParagraphs } from '@/services/content/parseParagraphs';
import { findParagraphLinks } from '@/services/reader/findParagraphLinks';
import { segmentText } from '@/services/reader/segmentText';
import type { TextRange } from '@/types/content';

import { fixtureConstitution } from '../../fixtures/content';
import { assertProperty } from '../../support/assertProperty';

const TEXT = 'abcdefghijklmnopqrstuvwxyz';

const range = fc
  .tuple(fc.nat(TEXT.length), fc.nat(TEXT.length))
  .map((offsets) => ({ start: Math.min(...offsets), end: Math.max(...offsets) }));

function sliceText({ start, end }: TextRange) {
  return TEXT.slice(start, end);
}

it('splits a highlight that overlaps a link', () => {
  const link = { start: 3, end: 9, phrase: 'defghi', targetId: 'I' };

  expect(segmentText(TEXT, { start: 1, end: 6 }, [{ start: 2, end: 4 }], [link])).toEqual([
    { start: 1, text: 'b', isHighlighted: false, linkTargetId: null },
    { start: 2, text: 'c', isHighlighted: true, linkTargetId: null },
    { start: 3, text: 'd', isHighlighted: true, linkTargetId: 'I' },
    { start: 4, text: 'ef', isHighlighted: false, linkTargetId: 'I' },
  ]);
});

it('keeps each character of the bounds once, with its own highlight and link', () => {
  assertProperty(
    fc.property(
      range,
      fc.array(range, { maxLength: 4 }),
      range,
      (bounds, highlights, linkRange) => {
        const link = { ...linkRange, phrase: sliceText(linkRange), targetId: 'I' };

        const characters = segmentText(TEXT, bounds, highlights, [link]).flatMap((segment) =>
          [...segment.text].map((character) => [
            character,
            segment.isHighlighted,
            segment.linkTargetId,
          ]),
        );

        expect(characters).toEqual(
          [...sliceText(bounds)].map((character) => [
            character,
            highlights.map(sliceText).join('').includes(character),
            link.phrase.includes(character) ? 'I' : null,
          ]),
        );
      },
    ),
  );
});

it('locates a cross-reference only in the paragraph that contains it', () => {
  const section = fixtureConstitution.sectionsById.get('III-3')!;

  const links = parseParagraphs(section.text).map((paragraph) =>
    findParagraphLinks(section, paragraph),
  );

  expect(links).toEqual([
    [],
    [{ phrase: 'the preceding section', targetId: 'III-2', start: 57, end: 78 }],
  ]);
});
