import { MAX_QUERY_LENGTH } from '@/services/search/queryLimits';
import type { CitationLookup, CitationTarget } from '@/types/citation';
import type { Constitution } from '@/types/content';

import { canBeCitation } from './canBeCitation';
import type { Reference } from './citationSyntax';
import { hasOtherInstrument } from './hasOtherInstrument';
import { matchWholeQueryTitle } from './matchTitles';
import { normalizeCitationText } from './normalizeCitationText';
import { parseCitation } from './parseCitation';
import { resolveReference } from './resolveReference';
import { tokenizeCitation } from './tokenizeCitation';

/** An unclosed quote runs to the end of the query, as in text search. */
const QUOTED_PHRASE_PATTERN = /"[^"]*"?/g;

/** The end of "Art. III, Sec. 12 and RA 7438": a numbered instrument that is cited separately. */
const TRAILING_INSTRUMENT_PATTERN =
  / (?:and|&|vs\.?|in relation to) +(?:r\W*a|p\W*d|e\W*o|b\W*p|republic act|rule)(?:\W|no|blg)*\d(?:[\d\W]|sec(?:tion)?s?)*$/;

function hasArticleAndSection(reference: Reference): boolean {
  return (
    reference.kind === 'provision' &&
    reference.articleRange !== null &&
    reference.sectionRange !== null
  );
}

function parseReferences(constitution: Constitution, queryText: string): Reference[] {
  if (queryText.length > MAX_QUERY_LENGTH) return [];
  const text = normalizeCitationText(queryText);
  const instrumentOffset = text.search(TRAILING_INSTRUMENT_PATTERN);
  if (instrumentOffset !== -1) {
    return parseReferences(constitution, text.slice(0, instrumentOffset)).filter(
      hasArticleAndSection,
    );
  }
  const unquotedText = text.replace(QUOTED_PHRASE_PATTERN, ' ');
  const division = matchWholeQueryTitle(constitution, unquotedText);
  if (division) return [{ kind: 'provision', ...division, sectionRange: null, pinpoint: [] }];
  if (!canBeCitation(unquotedText)) return [];
  const tokens = tokenizeCitation(constitution, unquotedText);
  return hasOtherInstrument(text, tokens) ? [] : parseCitation(tokens);
}

/** Targets are distinct by id, in the order cited. `message` explains the first invalid citation. */
export function lookUpCitation(constitution: Constitution, queryText: string): CitationLookup {
  const references = parseReferences(constitution, queryText);
  if (references.length === 0) return { targets: [], message: null };
  const targetsById = new Map<string, CitationTarget>();
  let message: string | null = null;
  for (const reference of references) {
    for (const resolution of resolveReference(constitution, reference)) {
      if (resolution.kind === 'error') message ??= resolution.message;
      else if (!targetsById.has(resolution.id)) targetsById.set(resolution.id, resolution);
    }
  }
  return { targets: [...targetsById.values()], message };
}
