import { createSearchIndex } from '@/services/search/createSearchIndex';
import { createSnippet } from '@/services/search/createSnippet';
import { filterTopics } from '@/services/search/filterTopics';
import { searchConstitution } from '@/services/search/searchConstitution';

import lookups from './lookups.json';
import { readBuiltConstitution } from '../../scripts/content/readBuiltConstitution';
import { listHighlightedTexts, listSectionIds } from '../services/search/searchFixtures';

const constitution = readBuiltConstitution();
const index = createSearchIndex(constitution);

function listShownIds(queryText, scope = 'all') {
  const { citation, bestMatches, textMatches } = searchConstitution(index, queryText, scope);
  const citedIds = citation.targets.filter(({ kind }) => kind === 'section').map(({ id }) => id);
  return [...new Set([...citedIds, ...listSectionIds([...bestMatches, ...textMatches])])];
}

it.each([
  [1, 0.85],
  [3, 0.95],
])('shows an expected section in the first %d for a share of at least %d', (rowCount, minShare) => {
  const answerableLookups = lookups.filter(({ expectedIds }) => expectedIds.length > 0);
  const answeredLookups = answerableLookups.filter(({ query, scope, expectedIds }) =>
    listShownIds(query, scope)
      .slice(0, rowCount)
      .some((id) => expectedIds.includes(id)),
  );
  expect(answeredLookups.length / answerableLookups.length).toBeGreaterThanOrEqual(minShare);
});

it.each([
  'xyzq',
  'chicken adobo recipe',
  'best pizza in manila',
  'iphone 15 price',
  'how to lose weight',
  'what time is it',
  'hello world',
  'civil code article 3',
])('shows nothing for %s', (queryText) => {
  expect(listShownIds(queryText)).toEqual([]);
});

it('limits "due process" to Article III in the Bill of Rights scope', () => {
  const articleIds = listShownIds('due process', 'billOfRights').map((id) => id.split('-')[0]);
  expect([...new Set(articleIds)]).toEqual(['III']);
});

it.each(['ombudsman', 'sandiganbayan', 'mayor'])(
  'shows nothing for %s in the Bill of Rights scope',
  (queryText) => {
    expect(listShownIds(queryText, 'billOfRights')).toEqual([]);
  },
);

it.each([
  ['due process', 'government', 'VI-28'],
  ['taxes', 'rightsWelfare', 'XIV-4'],
  ['property', 'economy', 'XII-6'],
])('keeps the best matches for %s in the %s scope', (queryText, scope, expectedId) => {
  const { bestMatches } = searchConstitution(index, queryText, scope);
  expect(listSectionIds(bestMatches)).toContain(expectedId);
});

it('corrects a sound-alike that is itself an indexed word', () => {
  expect(listShownIds('imminent domain')[0]).toBe('III-9');
});

it('lists no text match for the keyword and number of a citation', () => {
  expect(searchConstitution(index, 'sec 5', 'all').textMatches).toEqual([]);
});

it('keeps the text matches of a passage that contains a citation', () => {
  const { textMatches } = searchConstitution(index, 'Section 17 hereof', 'all');
  expect(listSectionIds(textMatches)).toEqual(['III-12']);
});

it('does not highlight the stop word in "writ of habeas corpus"', () => {
  const section = constitution.sectionsById.get('III-15');
  const snippet = createSnippet(index, section, 'writ of habeas corpus');
  expect(listHighlightedTexts(snippet)).toEqual(['writ', 'habeas corpus']);
});

it('finds the Suffrage topic from "Suffr"', () => {
  expect(filterTopics(index, 'Suffr').map(({ topic }) => topic.label)).toContain('Suffrage');
});
