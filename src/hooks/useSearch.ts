import { useEffect, useState } from 'react';

import { prepareSearchIndex } from '@/services/search/prepareSearchIndex';
import { isSearchableQuery } from '@/services/search/queryLimits';
import { searchWithNotes } from '@/services/search/searchWithNotes';
import type { PanelResults, SearchScope } from '@/types/search';

import { useAfterTransition } from './useAfterTransition';
import { useSearchIndex } from './useSearchIndex';
import { useUserData } from './useUserData';

const SEARCH_DEBOUNCE_MS = 250;

interface Search {
  inputText: string;
  scope: SearchScope;
  /** Null until a query of the minimum length has run. */
  results: PanelResults | null;
  changeInput: (text: string) => void;
  /** Searches without waiting for the debounce. */
  runQuery: (text: string, scope: SearchScope) => void;
}

export function useSearch(): Search {
  const index = useSearchIndex();
  const notes = useUserData((state) => state.notes);
  const [inputText, setInputText] = useState('');
  const [queryText, setQueryText] = useState('');
  const [scope, setScope] = useState<SearchScope>('all');

  useAfterTransition(() => prepareSearchIndex(index));

  useEffect(() => {
    const timeoutId = setTimeout(() => setQueryText(inputText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [inputText]);

  const results = isSearchableQuery(queryText)
    ? searchWithNotes(index, notes.values(), queryText, scope)
    : null;

  return {
    inputText,
    scope,
    results,
    changeInput: (text) => {
      setInputText(text);
      if (!isSearchableQuery(text)) setQueryText(text);
    },
    runQuery: (text, nextScope) => {
      setInputText(text);
      setQueryText(text);
      setScope(nextScope);
    },
  };
}
