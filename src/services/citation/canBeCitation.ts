/** The start of an Article or section keyword, typing errors included. */
const KEYWORD_STEM_PATTERN = /§|\b(?:a[rt][rti]|se[ckt]|s[ck][ets])|(?:\b|\d[a-e]?|[ivx])ss?\W*\d/;

/** The start of every notation that `parseNumber` accepts. */
const NUMBER_STEM_PATTERN =
  /\d|\b(?:[ivxl]+[a-e]?\b|art(?:icle|ikulo)?[ivx]+[a-e]?\b|one|tw|th[ri]|fou|fi|six|sev|second|eig|nin|ten|elev|ika|pang|un[ao]|isa|dal|tat|apat|lima|anim|pito|walo|si[yn]|sa[mi]|labi|dos|tres|kuw|otso|nuw|diy)/;

/** "III-14", "9c" and the Preamble. */
const KEYWORDLESS_PATTERN =
  /\b(?:[ivx]+\W*\d|(?:ix|9)\W*[a-e](?![a-z])|p[rea]{2,4}m|pmbl|panimula)/;

/** A cheap necessary condition, so that an ordinary search is never tokenized. */
export function canBeCitation(text: string): boolean {
  return (
    (KEYWORD_STEM_PATTERN.test(text) && NUMBER_STEM_PATTERN.test(text)) ||
    KEYWORDLESS_PATTERN.test(text)
  );
}
