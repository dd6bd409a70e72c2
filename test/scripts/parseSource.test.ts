import * as fc from 'fast-check';

import { parseSource } from '../../scripts/content/parseSource';
import { assertProperty } from '../support/assertProperty';

const NUMERALS = ['I', 'II', 'III', 'IV', 'V'];
const LETTERS = ['A', 'B', 'C'];

function createListArbitrary<Item>(item: fc.Arbitrary<Item>, maxLength: number) {
  return fc.array(item, { minLength: 1, maxLength });
}

/** Includes text that resembles the format's own markers. */
const paragraph = fc
  .tuple(
    fc.constantFrom('', '(1) ', '(a) ', 'Section 2. ', 'ARTICLE II ', 'A. '),
    fc.lorem(),
    fc.constantFrom('.', ' SECTION 9. ñ'),
  )
  .map((fragments) => fragments.join(''));
const sections = createListArbitrary(createListArbitrary(paragraph, 3), 12);

function formatSectionLines(paragraphLists: string[][]) {
  return paragraphLists.flatMap(([firstParagraph, ...otherParagraphs], index) => [
    `**SECTION ${index + 1}.** ${firstParagraph}`,
    ...otherParagraphs,
  ]);
}

function parseLines(lines: string[], separator = '\n') {
  return parseSource(['**TITLE**', '**SUBTITLE**', ...lines, 'Ratified: today'].join(separator));
}

function parseArticle(...lines: string[]) {
  return parseLines(['**ARTICLE IX**', '**Title**', ...lines]);
}

it('parses the Preamble as a section without an Article', () => {
  expect(parseLines(['**PREAMBLE**', 'We begin.']).sections).toEqual([
    { id: 'PRE', articleId: null, partId: null, number: null, text: 'We begin.' },
  ]);
});

it('gives an unnumbered section the id of its Article', () => {
  expect(parseArticle('Only text.').sections).toMatchObject([{ id: 'IX', number: null }]);
});

it('keeps an enumerator that is inside the bold section label', () => {
  expect(parseArticle('**SECTION 1. (1)** Item.').sections[0].text).toBe('(1) Item.');
});

it('assigns no part to a section before the first heading', () => {
  const document = parseArticle('**SECTION 1.** One.', '**Harbors**', '**SECTION 2.** Two.');

  expect(document.sections).toMatchObject([
    { id: 'IX-1', partId: null },
    { id: 'IX-2', partId: 'IX-P1' },
  ]);
});

it('recovers every section of any document, whatever its blank lines', () => {
  const separators = fc.constantFrom('\n', '\n\n', '\n  \n\n');
  assertProperty(
    fc.property(
      createListArbitrary(sections, NUMERALS.length),
      separators,
      (articles, separator) => {
        const lines = articles.flatMap((paragraphLists, index) => [
          `**ARTICLE ${NUMERALS[index]}**`,
          '**Title**',
          ...formatSectionLines(paragraphLists),
        ]);

        expect(parseLines(lines, separator).sections).toMatchObject(
          articles.flatMap((paragraphLists, articleIndex) =>
            paragraphLists.map((paragraphs, index) => ({
              id: `${NUMERALS[articleIndex]}-${index + 1}`,
              text: paragraphs.join('\n\n'),
            })),
          ),
        );
      },
    ),
  );
});

it('includes the part letter in the id of every section of a lettered part', () => {
  assertProperty(
    fc.property(createListArbitrary(sections, LETTERS.length), (parts) => {
      const lines = parts.flatMap((part, index) => [
        `**${LETTERS[index]}. Office**`,
        ...formatSectionLines(part),
      ]);

      expect(parseArticle(...lines).sections.map(({ id }) => id)).toEqual(
        parts.flatMap((part, partIndex) =>
          part.map((_, index) => `IX-${LETTERS[partIndex]}-${index + 1}`),
        ),
      );
    }),
  );
});
