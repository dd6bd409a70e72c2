import type { Token } from './citationSyntax';

/** Matched against the query's words and numbers, joined by single spaces. */
const INSTRUMENT_PATTERNS = [
  // Earlier and foreign constitutions.
  /\b(?:1899|1935|1943|1973|u s|usa|usc|united states)\b/,
  /\b(?:35|73|1986|freedom|provisional|malolos|commonwealth|bato|draft|federal|state) [ck]onst/,
  /\b(?:us|[a-z]+(?:ese|ian|ican)|japan|india|german|korean|french|spanish|thai) const/,
  /\b(?:first|second|third|st|nd|rd|[a-z]*th) amendment\b|\bamend(?:ment)? (?:\d+|[ivx]+)\b/,
  // Statutes and issuances.
  /\b(?:r ?a|p ?d|e ?o|bp|irr|(?<!organic |same )act|decree|batas (?:pambansa|republika))\b/,
  /\b(?:b p|c ?a|a ?o|a ?m|g ?r|hb|sb|bill|order|proclamation|resolution|circular) (?:no |blg )?\d/,
  /\b(?:executive order|ordinance|magna carta|by ?laws|organic law)\b/,
  // Codes, rules, and the divisions that only they have.
  /\b(?:code|kodigo|rpc|ncc|lgc|nirc|oec|fc|roc|cpra?|ipra)\b/,
  /\b(?:r|rules?|canon|book|title|chapter) (?:no )?(?:\d+|[ivx]+)\b/,
  /\b(?:rules? o[fn] (?:court|evidence|(?:\w+ )?procedure)|(?:senate|house|comelec|coa) rules)\b/,
  // Treaties.
  /\b(?:unclos|udhr|iccpr|icescr|cedaw|echr|icj|vclt|vfa|edca|mdt|gatt|nato|asean)\b/,
  /\b(?:u ?n charter|united nations|universal declaration|rome statute|treaty of|(?:vienna|geneva) convention)/,
];

/** An instrument in "Art. IV, Mutual Defense Treaty", but a subject in "Art. VII, Sec. 21 treaty". */
const GENERIC_INSTRUMENT_PATTERN =
  /\b(?<!(?:martial|political|constitutional|consti|fundamental|supreme|international|facto|of|a) )(?:law|treaty|convention|covenant|agreement|protocol|statute|contract)\b/;

/** Detects an instrument by syntax alone: "Section 3 of the student handbook". */
function hasUnknownSource(tokens: Token[]): boolean {
  let isInCitation = false;
  for (const [index, { kind }] of tokens.entries()) {
    if (kind === 'word' && isInCitation && tokens[index - 1]?.kind === 'of') return true;
    if (kind === 'word' || kind === 'title') isInCitation = false;
    if (['article', 'section', 'preamble', 'constitution'].includes(kind)) isInCitation = true;
  }
  return false;
}

/** True when the query names an instrument other than the 1987 Constitution. */
export function hasOtherInstrument(text: string, tokens: Token[]): boolean {
  const words = text.match(/[a-z]+|\d+/g)?.join(' ') ?? '';
  if (INSTRUMENT_PATTERNS.some((pattern) => pattern.test(words))) return true;
  const isFullCitation = ['article', 'section'].every((kind) =>
    tokens.some((token) => token.kind === kind),
  );
  return hasUnknownSource(tokens) || (!isFullCitation && GENERIC_INSTRUMENT_PATTERN.test(words));
}
