import { isWithinEdits } from '@/services/search/words/isWithinEdits';

import type { KeywordKind } from './citationSyntax';

interface Keyword {
  kind: KeywordKind;
  /** Abbreviations and variants, matched exactly. */
  pattern: RegExp;
  /** Full spellings, matched with up to one typing error. */
  spellings?: string[];
}

const KEYWORDS: Keyword[] = [
  {
    kind: 'article',
    pattern: /^(?:arts?|atr|arti[ck]l?|artcl|arti[ck][ae]ls?)$/,
    spellings: ['article', 'articles', 'artikulo'],
  },
  {
    kind: 'section',
    pattern: /^(?:§+|ss|se[ck]t?s?|sec?tn|secn|sctn|sce|seccion)$/,
    spellings: ['section', 'sections', 'seksyon', 'seksiyon'],
  },
  {
    kind: 'paragraph',
    pattern: /^(?:¶+|(?:sub)?para?s?|parag|sub(?:secs?)?|items?|clause|cl|talatang|talata)$/,
    spellings: ['paragraph', 'subparagraph', 'subsection', 'parapo'],
  },
  { kind: 'part', pattern: /^(?:parts?|pt|subdivision|subpart|bahagi|bahaging|letter|titik)$/ },
  { kind: 'numberLabel', pattern: /^(?:nos?|num|number|blg|bilang)$/ },
  { kind: 'preamble', pattern: /^(?:pmbl|panimula)$/, spellings: ['preamble', 'preambulo'] },
  {
    kind: 'constitution',
    pattern:
      /^(?:1987|[ck]ons(?:t|ti|tit.*)?|charter|fundamental|saligang(?:batas)?|batas|republi(?:c|ka)|ph|phils?|rp)$/,
    spellings: ['constitution', 'philippine', 'philippines', 'phillipine', 'pilipinas', 'filipino'],
  },
  { kind: 'and', pattern: /^(?:and|at|or|vs|versus|&|\+)$/ },
  { kind: 'to', pattern: /^(?:to|through|thru|until|hanggang)$/ },
  { kind: 'of', pattern: /^(?:of|ng)$/ },
];

/** The first letter must match, or "particle" would be a keyword. */
function isSpellingOf(word: string, spelling: string): boolean {
  return word[0] === spelling[0] && isWithinEdits(word, spelling, 1);
}

export function findKeywordKind(word: string): KeywordKind | null {
  const keyword = KEYWORDS.find(
    ({ pattern, spellings }) =>
      pattern.test(word) || spellings?.some((spelling) => isSpellingOf(word, spelling)),
  );
  return keyword?.kind ?? null;
}
