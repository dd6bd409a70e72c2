import { createContext } from 'react';

import type { SearchIndex } from '@/services/search/createSearchIndex';

import { useRequiredContext } from './useRequiredContext';

export const SearchIndexContext = createContext<SearchIndex | null>(null);

export function useSearchIndex(): SearchIndex {
  return useRequiredContext(SearchIndexContext, 'SearchIndexContext');
}
