import type { Division } from './citationSyntax';
import { isQuantityNext, parseRange } from './parseSections';
import type { TokenStream } from './TokenStream';

/** Parses "C", "-C", "(C)" or ", (C)". */
function parsePartLetter(stream: TokenStream): string | null {
  stream.skipTokens('hyphen', 'comma', 'open');
  const token = stream.acceptToken('letter');
  if (!token) return null;
  stream.acceptToken('close');
  return token.text.toUpperCase();
}

/** Parses "B" or "B, C and D". Empty when no letter is next. */
export function parsePartLetters(stream: TokenStream): string[] {
  const firstLetter = stream.tryParse(parsePartLetter);
  if (firstLetter === null) return [];
  const otherLetters = stream.parseRepeatedly(() =>
    stream.skipTokens('comma', 'and').length > 0 ? parsePartLetter(stream) : null,
  );
  return [firstLetter, ...otherLetters];
}

/** Parses "III", "VI to VIII", "IX-C" or "IX-B and C". */
export function parseArticleItem(stream: TokenStream): Division[] | null {
  const articleRange = parseRange(stream, 'article');
  if (!articleRange) return null;
  stream.acceptToken('close');
  const partLetters = parsePartLetters(stream);
  if (partLetters.length === 0) return [{ articleRange, partLetter: null }];
  return partLetters.map((partLetter) => ({ articleRange, partLetter }));
}

function isHyphenatedPairNext(stream: TokenStream): boolean {
  return ['arabic', 'hyphen', 'arabic'].every(
    (kind, offset) => stream.peekToken(offset)?.kind === kind,
  );
}

/** Parses "VI, VII and IX-C". `isPlural` is true after "Arts." and "Articles". */
export function parseArticleList(stream: TokenStream, isPlural: boolean): Division[] | null {
  const { kind: numberKind, value: firstNumber = 0 } = stream.peekToken() ?? {};
  // "Art. 3-14" cites a section, and "Arts. 3-14" a range of Articles.
  if (!isPlural && isHyphenatedPairNext(stream)) {
    stream.acceptToken('arabic');
    return [{ articleRange: { first: firstNumber, last: firstNumber }, partLetter: null }];
  }
  const firstItem = parseArticleItem(stream);
  if (!firstItem) return null;
  const otherItems = stream.parseRepeatedly(() => {
    const separators = stream.skipTokens('comma', 'semicolon', 'and');
    const { kind, value = 0 } = stream.peekToken() ?? {};
    if (separators.length === 0 || kind !== numberKind) return null;
    const isCertainList =
      isPlural || kind === 'roman' || separators.some((separator) => separator.kind === 'and');
    // "Art. 3, 1" cites a section, and "Art. 6, 7" two Articles.
    const isAscending = value > firstNumber && !isQuantityNext(stream);
    return isCertainList || isAscending ? parseArticleItem(stream) : null;
  });
  return [...firstItem, ...otherItems.flat()];
}
