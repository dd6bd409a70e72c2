import { findHighlights } from '@/services/search/findHighlights';

import { createTextIndex, listHighlightedTexts } from './searchFixtures';

function findHighlightedTexts(text, queryText) {
  const index = createTextIndex([text]);
  const highlights = findHighlights(index, index.constitution.sections[0], queryText);
  return listHighlightedTexts({ text, highlights });
}

it('joins adjacent hit words into one highlight', () => {
  const text = 'With due process. Its process is due.';
  expect(findHighlightedTexts(text, 'due process')).toEqual(['due process', 'process', 'due']);
});

it('does not join hits across paragraphs', () => {
  expect(findHighlightedTexts('Nets\n\nNets', 'net')).toEqual(['Nets', 'Nets']);
});

it('merges a word with the phrase that contains it', () => {
  expect(findHighlightedTexts('A right of way.', '"right of way" right')).toEqual(['right of way']);
});

it('highlights the whole word for a prefix', () => {
  expect(findHighlightedTexts('Full suffrage.', 'suffr')).toEqual(['suffrage']);
});

it('keeps offsets exact after apostrophes and combining marks', () => {
  const text = 'The pilot’s cafe\u0301 is the warden’s too.';
  expect(findHighlightedTexts(text, 'cafe warden')).toEqual(['cafe\u0301', 'warden’s']);
});

it('omits question words in a section that lacks some query words', () => {
  expect(findHighlightedTexts('However, pilots vote.', 'how do pilots retire')).toEqual(['pilots']);
});
