import { createSnippet } from '@/services/search/createSnippet';

import { createTextIndex, listHighlightedTexts } from './searchFixtures';

function createTextSnippet(text, queryText) {
  const index = createTextIndex([text]);
  return createSnippet(index, index.constitution.sections[0], queryText);
}

it('returns the first sentence with a hit', () => {
  expect(createTextSnippet('Out of port. The writ holds. A writ ends.', 'writ of')).toEqual({
    text: 'The writ holds.',
    highlights: [{ start: 4, end: 8 }],
  });
});

it('returns the first sentence of a section with no hit', () => {
  expect(createTextSnippet('Boats sail. Nets dry.', 'xyzq')).toEqual({
    text: 'Boats sail.',
    highlights: [],
  });
});

it('keeps a sentence of exactly 200 characters whole', () => {
  const sentence = `${'harbor '.repeat(28)}net.`;
  expect(createTextSnippet(sentence, 'net').text).toBe(sentence);
});

it('trims a long sentence around the hit at word boundaries', () => {
  const sentence = `${'harbor '.repeat(40)}net${' island'.repeat(40)}.`;
  expect(createTextSnippet(sentence, 'net')).toEqual({
    text: `…${'harbor '.repeat(8)}net${' island'.repeat(19)}…`,
    highlights: [{ start: 57, end: 60 }],
  });
});

it('adds no ellipsis at an end that it does not trim', () => {
  const { text } = createTextSnippet(`${'harbor '.repeat(40)}net.`, 'net');
  expect(text).toBe(`…${'harbor '.repeat(27)}net.`);
});

it('clips a phrase that continues into the next sentence', () => {
  const snippet = createTextSnippet('Boats sail. Nets dry.', '"sail nets"');
  expect(listHighlightedTexts(snippet)).toEqual(['sail.']);
});
