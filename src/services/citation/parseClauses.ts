import {
  type Clause,
  type Division,
  type DivisionClause,
  LETTERED_ARTICLE_NUMBER,
} from './citationSyntax';
import { parseArticleItem, parseArticleList, parsePartLetters } from './parseDivisions';
import {
  createPinpointStep,
  isQuantityNext,
  parsePinpoint,
  parseSectionList,
} from './parseSections';
import type { TokenStream } from './TokenStream';

/** Parses sections that follow a division without a keyword: the "-14" of "III-14". */
function parseBareSections(stream: TokenStream): Clause | null {
  stream.skipTokens('hyphen', 'comma', 'point');
  const numberOffset = stream.peekToken()?.kind === 'open' ? 1 : 0;
  if (stream.peekToken(numberOffset)?.kind !== 'arabic' || isQuantityNext(stream)) return null;
  const items = parseSectionList(stream);
  return items && { kind: 'section', items };
}

function completeDivision(
  stream: TokenStream,
  form: DivisionClause['form'],
  divisions: Division[],
): Clause[] {
  const sectionClause = stream.tryParse(parseBareSections);
  return [{ kind: 'division', form, divisions }, ...(sectionClause ? [sectionClause] : [])];
}

function parseArticleClause(stream: TokenStream): Clause[] | null {
  const keyword = stream.acceptToken('article');
  if (!keyword || (keyword.text === 'arts' && isQuantityNext(stream))) return null;
  stream.skipTokens('numberLabel', 'hyphen', 'comma', 'open');
  const divisions = parseArticleList(stream, keyword.text.endsWith('s'));
  return divisions && completeDivision(stream, 'keyword', divisions);
}

/** Parses "Part C", and "Section C", which some writers use for a part. */
function parsePartClause(stream: TokenStream): Clause[] | null {
  if (!stream.acceptToken('part', 'section')) return null;
  const divisions = parsePartLetters(stream).map((partLetter) => ({
    articleRange: null,
    partLetter,
  }));
  return divisions.length > 0 ? completeDivision(stream, 'name', divisions) : null;
}

function parseSectionClause(stream: TokenStream): Clause[] | null {
  if (!stream.acceptToken('section')) return null;
  stream.skipTokens('numberLabel', 'hyphen', 'comma');
  const items = parseSectionList(stream);
  return items && [{ kind: 'section', items }];
}

/** Parses "par. 2", "paragraph (2)(a)" or "No. 2". */
function parseParagraphClause(stream: TokenStream): Clause[] | null {
  if (stream.skipTokens('paragraph', 'numberLabel').length === 0) return null;
  const token = stream.acceptToken('arabic', 'cardinal', 'roman');
  const pinpoint = [...(token ? [createPinpointStep(token)] : []), ...parsePinpoint(stream)];
  return pinpoint.length > 0 ? [{ kind: 'paragraph', pinpoint }] : null;
}

/** Parses "third Article", "1st section", "2nd and 3rd paragraphs" or "last paragraph". */
function parseOrdinalClause(stream: TokenStream): Clause[] | null {
  const token = stream.acceptToken('ordinal', 'last');
  if (!token) return null;
  const paragraphKeyword = stream.tryParse(() => {
    stream.skipTokens('comma', 'and', 'ordinal');
    return stream.acceptToken('paragraph');
  });
  if (paragraphKeyword) return [{ kind: 'paragraph', pinpoint: [createPinpointStep(token)] }];
  const keyword = stream.acceptToken('article', 'section');
  if (!keyword || token.value === undefined || stream.acceptToken('arabic', 'roman')) return null;
  const range = { first: token.value, last: token.value };
  if (keyword.kind === 'section') {
    return [{ kind: 'section', items: [{ sectionRange: range, pinpoint: [] }] }];
  }
  return completeDivision(stream, 'keyword', [{ articleRange: range, partLetter: null }]);
}

function parseNameClause(stream: TokenStream): Clause[] | null {
  if (stream.acceptToken('preamble')) return [{ kind: 'preamble' }];
  const division = stream.acceptToken('title')?.division;
  if (!division) return null;
  let { partLetter } = division;
  if (division.articleRange?.first === LETTERED_ARTICLE_NUMBER) {
    stream.skipTokens('comma', 'part');
    partLetter = parsePartLetters(stream)[0] ?? partLetter;
  }
  return [{ kind: 'division', form: 'name', divisions: [{ ...division, partLetter }] }];
}

/** Parses an Article number without its keyword: "vii 18", "IX-C", "9c 4" or "III, § 1". */
function parseBareArticleClause(stream: TokenStream): Clause[] | null {
  const token = stream.peekToken();
  if (token?.kind !== 'roman' && token?.kind !== 'arabic') return null;
  const isBeforeSection = stream.index === 0 && stream.peekToken(1)?.kind === 'section';
  // Among ordinary words, "I", "v" and "x" are words, and so is the numeral of "World War II".
  const isDistinctNumeral =
    token.text.length > 1 && (stream.hasToken('section') || stream.peekToken(1)?.isAttached);
  if (stream.hasToken('word') && !isBeforeSection && !isDistinctNumeral) return null;
  const divisions = parseArticleItem(stream);
  if (!divisions) return null;
  const isArticle = divisions.some(({ partLetter }) => partLetter !== null)
    ? token.value === LETTERED_ARTICLE_NUMBER
    : token.kind === 'roman' || isBeforeSection;
  return isArticle ? completeDivision(stream, 'bare', divisions) : null;
}

/** Parses the clauses that start at the next token, or returns null and consumes nothing. */
export function parseClauses(stream: TokenStream): Clause[] | null {
  return (
    stream.tryParse(parseArticleClause) ??
    stream.tryParse(parseSectionClause) ??
    stream.tryParse(parsePartClause) ??
    stream.tryParse(parseParagraphClause) ??
    stream.tryParse(parseOrdinalClause) ??
    stream.tryParse(parseNameClause) ??
    stream.tryParse(parseBareArticleClause)
  );
}
