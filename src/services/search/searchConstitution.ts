import type { SearchResults, SearchScope } from '@/types/search';

import type { SearchIndex } from './createSearchIndex';
import { isSectionInScope } from './scopes';
import { searchSections } from './searchSections';

export function searchConstitution(
  index: SearchIndex,
  queryText: string,
  scope: SearchScope,
): SearchResults {
  const allTextMatches = searchSections(index, queryText);
  const textMatches = allTextMatches.filter(({ section }) => isSectionInScope(section, scope));
  return {
    citation: { targets: [], message: null },
    bestMatches: [],
    textMatches,
    hiddenMatchCount: allTextMatches.length - textMatches.length,
  };
}
