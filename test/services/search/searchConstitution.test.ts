import { isSearchableQuery } from '@/services/search/queryLimits';
import { isSectionInScope } from '@/services/search/scopes';
import { searchConstitution } from '@/services/search/searchConstitution';

import { fixtureIndex, listSectionIds } from './searchFixtures';

describe('scopes', () => {
  it.each([
    ['billOfRights', ['III']],
    ['government', ['VI', 'VII', 'VIII', 'IX', 'X']],
    ['rightsWelfare', ['III', 'IV', 'V', 'XIII', 'XIV', 'XV']],
    ['economy', ['XII']],
  ])('limits %s to %j', (scope, expectedArticleIds) => {
    const articleIds = [null, ...'II III IV V VI VII VIII IX X XI XII XIII XIV XV XVI'.split(' ')];
    expect(articleIds.filter((articleId) => isSectionInScope({ articleId }, scope))).toEqual(
      expectedArticleIds,
    );
  });

  it('includes the Preamble in the all scope', () => {
    const { textMatches } = searchConstitution(fixtureIndex, 'keepers', 'all');
    expect(listSectionIds(textMatches)).toEqual(['PRE']);
  });

  it.each(['bestMatches', 'textMatches'])('applies to %s', (groupName) => {
    const results = searchConstitution(fixtureIndex, 'due process', 'government');
    expect(listSectionIds(results[groupName])).toEqual(['VIII-1']);
  });

  it.each([
    ['due process', 'economy', 2],
    ['due process', 'all', 0],
    ['nationality', 'economy', 1],
  ])('counts each section that is hidden for %s in %s once', (queryText, scope, expectedCount) => {
    expect(searchConstitution(fixtureIndex, queryText, scope).hiddenMatchCount).toBe(expectedCount);
  });
});

describe('citations', () => {
  it('resolves a citation outside the scope', () => {
    const { citation } = searchConstitution(fixtureIndex, 'Art. III, Sec. 1', 'economy');
    expect(citation.targets.map((target) => target.id)).toEqual(['III-1']);
  });

  it('shows no best match beside a citation', () => {
    const results = searchConstitution(fixtureIndex, 'Article III, Section 2 due process', 'all');
    expect(results.bestMatches).toEqual([]);
  });
});

it.each([
  [' a ', false],
  ['ab', true],
  ['§5', true],
])('reports whether %j is searchable', (queryText, isSearchable) => {
  expect(isSearchableQuery(queryText)).toBe(isSearchable);
});
