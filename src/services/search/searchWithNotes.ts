import type { PanelResults, SearchScope } from '@/types/search';
import type { Note } from '@/types/userData';

import type { SearchIndex } from './createSearchIndex';
import { isSectionInScope } from './scopes';
import { searchConstitution } from './searchConstitution';
import { searchNotes } from './searchNotes';

/** A note is in its section's scopes; a detached note is only in `all`. */
export function searchWithNotes(
  index: SearchIndex,
  notes: Iterable<Note>,
  queryText: string,
  scope: SearchScope,
): PanelResults {
  const results = searchConstitution(index, queryText, scope);
  const allNoteMatches = searchNotes(notes, queryText);
  const noteMatches = allNoteMatches.filter(({ sectionId }) => {
    const section = index.constitution.sectionsById.get(sectionId);
    return section ? isSectionInScope(section, scope) : scope === 'all';
  });
  return {
    ...results,
    queryText,
    scope,
    noteMatches,
    hiddenNoteCount: allNoteMatches.length - noteMatches.length,
  };
}
