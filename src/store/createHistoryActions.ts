import type { SearchScope } from '@/types/search';
import type { ReadingPosition, RecentRead, RecentSearch } from '@/types/userData';
import type { UserDataActions } from '@/types/userDataStore';

import type { PersistedField } from './createPersistedField';
import { clampFraction } from './schemas';

const MAX_RECENT_READS = 30;
const MAX_RECENT_SEARCHES = 20;

interface HistoryFields {
  recentReads: PersistedField<readonly RecentRead[]>;
  readingPosition: PersistedField<ReadingPosition | null>;
  recentSearches: PersistedField<readonly RecentSearch[]>;
}

type HistoryActions = Pick<
  UserDataActions,
  | 'recordRecentRead'
  | 'saveReadingPosition'
  | 'recordRecentSearch'
  | 'removeRecentSearch'
  | 'clearRecentReads'
  | 'clearRecentSearches'
>;

export function createHistoryActions(fields: HistoryFields): HistoryActions {
  return {
    recordRecentRead: async (sectionId) => {
      await fields.recentReads.updateData((recentReads) =>
        [
          { sectionId, openedAt: new Date().toISOString() },
          ...recentReads.filter((recentRead) => recentRead.sectionId !== sectionId),
        ].slice(0, MAX_RECENT_READS),
      );
    },
    saveReadingPosition: async (sectionId, scrollFraction, isAtTop) => {
      await fields.readingPosition.updateData(() => ({
        sectionId,
        scrollFraction: clampFraction(scrollFraction),
        isAtTop,
        savedAt: new Date().toISOString(),
      }));
    },
    recordRecentSearch: async (rawQuery, scope) => {
      const query = collapseWhitespace(rawQuery);
      if (query === '') return;
      await fields.recentSearches.updateData((searches) =>
        [
          { query, scope, ranAt: new Date().toISOString() },
          ...excludeSearch(searches, query, scope),
        ].slice(0, MAX_RECENT_SEARCHES),
      );
    },
    removeRecentSearch: async (query, scope) => {
      await fields.recentSearches.updateData((searches) => excludeSearch(searches, query, scope));
    },
    clearRecentReads: () => fields.recentReads.clearData(),
    clearRecentSearches: () => fields.recentSearches.clearData(),
  };
}

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

function normalizeQuery(query: string): string {
  return collapseWhitespace(query).toLowerCase();
}

function excludeSearch(
  searches: readonly RecentSearch[],
  query: string,
  scope: SearchScope,
): RecentSearch[] {
  const normalizedQuery = normalizeQuery(query);
  return searches.filter(
    (search) => search.scope !== scope || normalizeQuery(search.query) !== normalizedQuery,
  );
}
