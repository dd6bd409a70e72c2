import * as fc from 'fast-check';

import { createSnippet } from '@/services/search/createSnippet';
import { filterTopics } from '@/services/search/filterTopics';
import { findHighlights } from '@/services/search/findHighlights';
import { searchConstitution } from '@/services/search/searchConstitution';
import { searchNotes } from '@/services/search/searchNotes';
import { searchSections } from '@/services/search/searchSections';
import { SEARCH_SCOPES } from '@/types/search';

import { createNote, fixtureIndex, listHighlightedTexts } from './searchFixtures';

const OPTIONS = { seed: 1987, numRuns: 200 };
const { sections } = fixtureIndex.constitution;

const wordArbitrary = fc.constantFrom(...sections.flatMap(({ text }) => text.match(/\p{L}+/gu)));
const unicodeArbitrary = fc.string({ unit: 'binary' });
const tokenArbitrary = fc.oneof(
  { arbitrary: wordArbitrary, weight: 4 },
  fc.constantFrom('"', '“', '’s', '\u0301', '2/3', '\ud83d', '\n', 'İß'),
  fc.string(),
  unicodeArbitrary,
);
const createTextArbitrary = (maxLength) =>
  fc.array(tokenArbitrary, { maxLength, size: 'max' }).map((tokens) => tokens.join(' '));

function expectValidRanges({ text, highlights }) {
  const offsets = [0, ...highlights.flatMap(({ start, end }) => [start, end]), text.length];
  expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
  expect(listHighlightedTexts({ text, highlights })).not.toContain('');
}

function expectValidSnippet(snippet) {
  expect(snippet.text.length).toBeLessThanOrEqual(200);
  expectValidRanges(snippet);
}

it('accepts any query in any scope', () => {
  const scopeArbitrary = fc.constantFrom(...SEARCH_SCOPES);
  const property = fc.property(createTextArbitrary(8), scopeArbitrary, (queryText, scope) => {
    expect(() => searchConstitution(fixtureIndex, queryText, scope)).not.toThrow();
    expect(() => filterTopics(fixtureIndex, queryText)).not.toThrow();
  });
  fc.assert(property, OPTIONS);
});

it('keeps section highlights sorted, disjoint and inside their text', () => {
  const property = fc.property(createTextArbitrary(4), (queryText) => {
    for (const section of sections) {
      const highlights = findHighlights(fixtureIndex, section, queryText);
      expectValidRanges({ text: section.text, highlights });
      expectValidSnippet(createSnippet(fixtureIndex, section, queryText));
    }
  });
  fc.assert(property, OPTIONS);
});

it('highlights exactly the query word, whatever text surrounds it in a note', () => {
  const textArbitrary = createTextArbitrary(60);
  const property = fc.property(textArbitrary, textArbitrary, (leadingText, trailingText) => {
    const note = createNote('I', `${leadingText} Amparo ${trailingText}`);
    const [{ snippet }] = searchNotes([note], 'amparo');
    expectValidSnippet(snippet);
    expect(listHighlightedTexts(snippet)).toEqual(['Amparo']);
  });
  fc.assert(property, OPTIONS);
});

it('returns the same text matches for any letter case and separator', () => {
  const wordsArbitrary = fc.array(wordArbitrary, { minLength: 1, maxLength: 2 });
  const separatorArbitrary = fc.constantFrom('-', ', ', '   ', '\u00a0', '—', '?! ');
  const property = fc.property(wordsArbitrary, separatorArbitrary, (words, separator) => {
    expect(searchSections(fixtureIndex, words.join(separator).toUpperCase())).toEqual(
      searchSections(fixtureIndex, words.join(' ')),
    );
  });
  fc.assert(property, OPTIONS);
});
