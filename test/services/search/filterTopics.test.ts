import { createSearchIndex } from '@/services/search/createSearchIndex';
import { filterTopics } from '@/services/search/filterTopics';

import { fixtureIndex } from './searchFixtures';
import { fixtureConstitution } from '../../fixtures/content';

const listRows = (filterText) =>
  filterTopics(fixtureIndex, filterText).map((match) => [match.topic.label, match.matchedAlias]);

it('lists label and alias matches in A–Z order', () => {
  expect(listRows('Co')).toEqual([
    ['Commissions', null],
    ['Elections', 'COMELEC'],
    ['Habeas corpus', null],
  ]);
});

it('matches word prefixes in any order', () => {
  expect(listRows(' PRÓC, du')).toEqual([['Due process', null]]);
});

it.each([
  ['the middle of a word', 'frage'],
  ['words divided between a label and an alias', 'suffrage voting'],
  ['a caption', 'ledgers'],
])('does not match %s', (_, filterText) => {
  expect(listRows(filterText)).toEqual([]);
});

it('returns every topic for an empty filter without reading the sections', () => {
  const index = createSearchIndex({ ...fixtureConstitution, sections: null });
  expect(filterTopics(index, ' ')).toHaveLength(19);
});

it('matches an inflection of a label', () => {
  expect(listRows('dynasty')).toEqual([['Dynasties', null]]);
});
