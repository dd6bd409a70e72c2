import { searchNotes } from '@/services/search/searchNotes';

import { createNote, listHighlightedTexts } from './searchFixtures';

const findSectionIds = (notes, queryText) =>
  searchNotes(notes, queryText).map((match) => match.sectionId);

it('requires every word, as a whole word or an inflection', () => {
  const notes = new Set([
    createNote('I', 'Wars of dynasties'),
    createNote('V-1', 'Dynasty warrant'),
  ]);
  expect(findSectionIds(notes.values(), 'dynasty war')).toEqual(['I']);
});

it('ranks by hit count and then by latest edit', () => {
  const notes = [
    createNote('I', 'bail', '2026-01-01T00:00:00.000Z'),
    createNote('II-1', 'bail', '2026-02-01T00:00:00.000Z'),
    createNote('V-1', 'bail, bail', '2025-01-01T00:00:00.000Z'),
  ];
  expect(findSectionIds(notes, 'bail')).toEqual(['V-1', 'II-1', 'I']);
});

it('shows the first line with a hit', () => {
  const [match] = searchNotes([createNote('I', 'Recit\nSee Cruz v. Reyes\nReyes again')], 'reyes');
  expect(match.snippet).toEqual({
    text: 'See Cruz v. Reyes',
    highlights: [{ start: 12, end: 17 }],
  });
});

it.each([
  ['Изучить КОНСТИТУЦИЮ', 'конституцию', 'КОНСТИТУЦИЮ'],
  ['Ο νόμος ισχύει', 'ΝΟΜΟΣ', 'νόμος'],
  ['対比 日本国憲法の前文', '憲法', '憲法'],
  ['대한민국 헌법 전문', '헌법', '헌법'],
  ['ᜐᜎᜒᜄᜅ᜔ ᜊᜆᜐ᜔', 'ᜊᜆᜐ᜔', 'ᜊᜆᜐ᜔'],
  ['İ 📌⚖️bail <b>', 'bail', 'bail'],
])('searches %s for %s', (body, queryText, expectedText) => {
  const [match] = searchNotes([createNote('I', body)], queryText);
  expect(listHighlightedTexts(match.snippet)).toEqual([expectedText]);
});

it('searches the new body after an edit', () => {
  const note = createNote('I', 'first draft');
  searchNotes([note], 'first');
  expect(findSectionIds([{ ...note, body: 'second draft' }], 'second')).toEqual(['I']);
});

it('finds nothing for an empty query', () => {
  expect(searchNotes([createNote('I', 'bail')], ' ')).toEqual([]);
});
