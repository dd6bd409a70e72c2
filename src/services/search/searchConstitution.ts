import { isBareCitation } from '@/services/citation/isBareCitation';
import { lookUpCitation } from '@/services/citation/lookUpCitation';
import type { CitationLookup } from '@/types/citation';
import type { Constitution } from '@/types/content';
import type { SearchResults, SearchScope } from '@/types/search';

import { rankCandidates } from './bestMatches/rankCandidates';
import { selectBestMatches } from './bestMatches/selectBestMatches';
import type { SearchIndex } from './createSearchIndex';
import { isSectionInScope } from './scopes';
import { searchSections } from './searchSections';
import { listInflections } from './words/inflections';
import { splitWords } from './words/normalizeText';
import { FILLER_WORDS, GENERIC_WORDS } from './words/stopWords';

/** False for a citation, unless it is only an Article's title, such as "local government". */
function isSubjectQuery(
  constitution: Constitution,
  queryText: string,
  { targets: [target], message }: CitationLookup,
): boolean {
  if (!target) return message === null;
  const title = constitution.articlesById.get(target.id)?.title ?? '';
  const titleWords = splitWords(title).flatMap(listInflections);
  return splitWords(queryText).every(
    (word) => titleWords.includes(word) || FILLER_WORDS.has(word) || GENERIC_WORDS.has(word),
  );
}

export function searchConstitution(
  index: SearchIndex,
  queryText: string,
  scope: SearchScope,
): SearchResults {
  const citation = lookUpCitation(index.constitution, queryText);
  const hasCitation = citation.targets.length > 0 || citation.message !== null;
  if (hasCitation && isBareCitation(index.constitution, queryText)) {
    return { citation, bestMatches: [], textMatches: [], hiddenMatchCount: 0 };
  }
  const allTextMatches = searchSections(index, queryText);
  const candidates = isSubjectQuery(index.constitution, queryText, citation)
    ? rankCandidates(index, queryText, allTextMatches)
    : [];
  const hiddenSections = [...selectBestMatches(candidates, 'all'), ...allTextMatches]
    .map(({ section }) => section)
    .filter((section) => !isSectionInScope(section, scope));
  return {
    citation,
    bestMatches: selectBestMatches(candidates, scope),
    textMatches: allTextMatches.filter(({ section }) => isSectionInScope(section, scope)),
    hiddenMatchCount: new Set(hiddenSections).size,
  };
}
