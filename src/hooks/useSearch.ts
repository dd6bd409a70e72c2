import { useEffect, useState } from 'react';

import { prepareSearchIndex } from '@/services/search/prepareSearchIndex';
import { isSearchableQuery } from '@/services/search/queryLimits';
import { searchConstitution } from '@/services/search/searchConstitution';
import { searchNotes } from '@/services/search/searchNotes';
import { MOTION_DURATION_MS } from '@/services/theme/metrics';
import type { NoteMatch, SearchResults, SearchScope } from '@/types/search';

import { useSearchIndex } from './useSearchIndex';
import { useUserData } from './useUserData';

const SEARCH_DEBOUNCE_MS = 250;

export interface PanelResults extends SearchResults {
  queryText: string;
  noteMatches: NoteMatch[];
}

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

  // Waits for the panel's opening animation, which building the index could stall.
  useEffect(() => {
    const timeoutId = setTimeout(() => prepareSearchIndex(index), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [index]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setQueryText(inputText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [inputText]);

  const results = isSearchableQuery(queryText)
    ? {
        ...searchConstitution(index, queryText, scope),
        noteMatches: searchNotes(notes.values(), queryText),
        queryText,
      }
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
