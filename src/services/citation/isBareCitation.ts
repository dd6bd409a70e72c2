import { FILLER_WORDS } from '@/services/search/words/stopWords';
import type { Constitution } from '@/types/content';

import { normalizeCitationText } from './normalizeCitationText';
import { tokenizeCitation } from './tokenizeCitation';

/** True when a query that has a citation is only its keywords and numbers, such as "sec 5". */
export function isBareCitation(constitution: Constitution, queryText: string): boolean {
  const tokens = tokenizeCitation(constitution, normalizeCitationText(queryText));
  return (
    tokens.some(({ value }) => value !== undefined) &&
    tokens.every(({ kind, text }) => kind !== 'word' || FILLER_WORDS.has(text))
  );
}
