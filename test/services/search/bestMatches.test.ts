import { searchConstitution } from '@/services/search/searchConstitution';

import { createTopicIndex, listSectionIds } from './searchFixtures';

const index = createTopicIndex([
  { label: 'Aliens', sectionIds: ['IV-1'], aliases: [] },
  { label: 'Local government', sectionIds: ['X-1'], aliases: [] },
  { label: 'Nuclear weapons', sectionIds: ['II-1'], aliases: [] },
  { label: 'President', sectionIds: ['VII-1'], aliases: [] },
  { label: 'Sixty percent share', sectionIds: ['XII-1'], aliases: [] },
  { label: 'Twenty-four tellers', sectionIds: ['IX-C-1'], aliases: [] },
  { label: 'Two-thirds votes', sectionIds: ['VI-1'], aliases: [] },
  { label: 'Vice-President', sectionIds: ['II-1'], aliases: [] },
]);

const findBestMatches = (queryText) => searchConstitution(index, queryText, 'all').bestMatches;

it.each([
  ['an alias', 'voting age', 'V-1'],
  ['another word order', 'doctrine, Regalian', 'XII-1'],
  ['a replaced letter', 'habeus corpus', 'VII-1'],
  ['a wrong first letter', 'sitizenship', 'IV-1'],
  ['swapped letters', 'sufrfage', 'V-1'],
  ['two typos in a long word', 'citezenshp', 'IV-1'],
  ['a sound-alike that an adjacent word confirms', 'nucular weapons', 'II-1'],
  ['a half-typed last word', 'political fam', 'II-2'],
  ['an English question', 'what does the constitution say about dynasties?', 'II-2'],
  ['a Filipino question', 'ano po ba ang suffrage', 'V-1'],
  ['a derivation', 'legislator', 'VI-1'],
  ['a synonym', 'foreigners', 'IV-1'],
  ['an abbreviation', 'VP', 'II-1'],
  ['a joined compound', 'vicepresident', 'II-1'],
  ['a split compound', 'wire tapping', 'III-3'],
  ['a fraction', '2/3', 'VI-1'],
  ['a percentage', '60%', 'XII-1'],
  ['a figure', '24', 'IX-C-1'],
  ['a whole label that is part of another', 'president', 'VII-1'],
  ['an Article title', 'local government', 'X-1'],
  ['a passage of the text', 'close a port during a storm', 'VII-1'],
])('ranks the expected section first for %s', (_, queryText, expectedId) => {
  expect(findBestMatches(queryText)[0].section.id).toBe(expectedId);
});

it('ranks the governing section of a topic first', () => {
  expect(listSectionIds(findBestMatches('wiretapping'))).toEqual(['III-3', 'III-2']);
});

it('names the topic that matched', () => {
  expect(findBestMatches('COMELEC')[0].topic.label).toBe('Elections');
});

it('names no topic when a caption matched', () => {
  expect(findBestMatches('ledgers')).toMatchObject([{ section: { id: 'IX-A-1' }, topic: null }]);
});

it('returns at most three sections', () => {
  expect(findBestMatches('commissions')).toHaveLength(3);
});

it('omits weak rows after a clear answer', () => {
  expect(listSectionIds(findBestMatches('powers of the harbormaster'))).toEqual(['VII-1']);
});

it.each([
  'xyzq',
  'chicken adobo recipe',
  'furniture assembly manual',
  'nucular',
  'what is the',
  '"voting age"',
])('returns nothing for %s', (queryText) => {
  expect(findBestMatches(queryText)).toEqual([]);
});
