export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

export function isSearchableQuery(queryText: string): boolean {
  return queryText.trim().length >= MIN_QUERY_LENGTH;
}
