import * as fc from 'fast-check';

import { parseParagraphs } from '@/services/content/parseParagraphs';

import { assertProperty } from '../../support/assertProperty';

function getItemPaths(paragraphTexts: string[]) {
  return parseParagraphs(paragraphTexts.join('\n\n')).map(({ itemPath }) => itemPath.join(''));
}

it.each([
  [
    'nests letters under a number',
    ['Lead:', '(1) A', '(a) B', '(b) C'],
    ['', '(1)', '(1)(a)', '(1)(b)'],
  ],
  ['ends the nesting at the next number', ['(9) A', '(a) B', '(10) C'], ['(9)', '(9)(a)', '(10)']],
  ['keeps letters without a number at the top level', ['(a) A', '(b) B'], ['(a)', '(b)']],
  ['continues an item with an unnumbered paragraph', ['(1) A', 'B'], ['(1)', '(1)']],
  ['ignores other parentheses', ['(In case) A', 'See (1) above', '(2)x'], ['', '', '']],
])('%s', (_description, paragraphTexts, expectedPaths) => {
  expect(getItemPaths(paragraphTexts)).toEqual(expectedPaths);
});

it('restarts the ordinal at each item', () => {
  const paragraphs = parseParagraphs('A\n\nB\n\n(1) C\n\nD\n\n(2) E');

  expect(paragraphs.map(({ ordinal }) => ordinal)).toEqual([1, 2, 1, 2, 1]);
});

it('returns ranges that reconstruct any text', () => {
  const unit = fc.constantFrom('a', ' ', '\n', '\n\n', '(1) ', '(a)', '(', 'ñ', '📚');
  assertProperty(
    fc.property(fc.string({ unit, size: 'medium' }), (text) => {
      const slices = parseParagraphs(text).map(({ start, end }) => text.slice(start, end));

      expect(slices.join('\n\n')).toBe(text);
    }),
  );
});

it('separates the enumerator from the body of any paragraph', () => {
  const item = fc.tuple(fc.constantFrom(null, '(1)', '(12)', '(a)', '(z)'), fc.lorem());
  assertProperty(
    fc.property(fc.array(item, { minLength: 1 }), (items) => {
      const text = items.map((fragments) => fragments.filter(Boolean).join(' ')).join('\n\n');

      const parsedItems = parseParagraphs(text).map(({ enumerator, bodyStart, end }) => [
        enumerator,
        text.slice(bodyStart, end),
      ]);

      expect(parsedItems).toEqual(items);
    }),
  );
});
