import type { Constitution } from '@/types/content';

import { LETTERED_ARTICLE_NUMBER, type Token, type TokenKind } from './citationSyntax';
import { findKeywordKind } from './findKeywordKind';
import { matchTitles } from './matchTitles';
import { parseNumber, parseRomanNumeral } from './parseNumber';

/** A fraction, ordinal, number, word, clitic, symbol, decimal point or punctuation mark. */
const LEXEME_PATTERN =
  /\d+\/\d+|\d+(?:st|nd|rd|th)(?![a-z])|(?:ika-?)?\d+|(?:(?:ika|pang|labing)-)?[a-z]+|'[st]\b|§+|¶+|(?<=\d)[.:](?=\d)|[-,;&+()[\]{}]/g;

/** Lexemes typed without spaces, as in "artiiisec1", "sec2ofartixc" and "art9csec4". */
const JOINED_LEXEMES_PATTERN =
  /^(const)?([a-d])??(of|ng|and)?(?:(article|artikulo|art|a)?(?:(ix)([a-e])|([ivx]+))|(article|artikulo|art))?(sections?|seksi?yon|sect?s?|sek|s)?$/;

const IGNORED_WORD_PATTERN =
  /^(?:the|our|this|said|same|new|present|current|ang|mga|ating|na|'[st])$/;

const PUNCTUATION_KINDS: Record<string, TokenKind> = {
  '-': 'hyphen',
  ',': 'comma',
  ';': 'semicolon',
  '.': 'point',
  ':': 'point',
  '(': 'open',
  '[': 'open',
  '{': 'open',
  ')': 'close',
  ']': 'close',
  '}': 'close',
};

function createToken(text: string, isAttached: boolean): Token {
  const keywordKind = findKeywordKind(text);
  if (keywordKind) return { kind: keywordKind, text, isAttached };
  const parsedNumber = parseNumber(text);
  if (parsedNumber) return { ...parsedNumber, text, isAttached };
  if (text.length === 1) return { kind: PUNCTUATION_KINDS[text] ?? 'letter', text, isAttached };
  return { kind: /^(?:last|final|huling)$/.test(text) ? 'last' : 'word', text, isAttached };
}

function tokenizeLexeme(lexeme: string, previousCharacter: string): Token[] {
  if (IGNORED_WORD_PATTERN.test(lexeme)) return [];
  const isAttached = previousCharacter !== ' ';
  const isAfterDigit = /\d/.test(previousCharacter);
  const token = createToken(lexeme, isAttached);
  // "articlex" is Article X, although it is also one typing error from "article".
  const canSplit = token.kind === 'word' || (token.kind === 'article' && /[ivx]s?$/.test(lexeme));
  const match = canSplit ? JOINED_LEXEMES_PATTERN.exec(lexeme) : null;
  // The pattern alone would also split the words "as", "is", "axis" and "band".
  if (!match || !(isAfterDigit || /art|se[ck]|^a?(?:ix|[vx]*ii)/.test(lexeme))) return [token];
  const texts = match.slice(1).filter(Boolean);
  return texts.map((text, index) => createToken(text, isAttached || index > 0));
}

function tokenizeUntitledText(text: string): Token[] {
  return [...text.matchAll(LEXEME_PATTERN)].flatMap((match) =>
    tokenizeLexeme(match[0], text[match.index - 1] ?? ' '),
  );
}

/** Merges "twenty one", "twenty-one" and "twenty-first" into one token each. */
function mergeCompoundNumbers(tokens: Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const tensIndex = mergedTokens.length - (mergedTokens.at(-1)?.kind === 'hyphen' ? 2 : 1);
    const tensToken = mergedTokens[tensIndex];
    const tens = tensToken?.kind === 'cardinal' ? tensToken.value : undefined;
    const units = token.kind === 'cardinal' || token.kind === 'ordinal' ? token.value : undefined;
    if ((tens === 20 || tens === 30) && units !== undefined && units < 10) {
      mergedTokens.splice(tensIndex, 2, { ...token, value: tens + units });
    } else {
      mergedTokens.push(token);
    }
  }
  return mergedTokens;
}

/** Classifies the tokens whose meaning depends on their neighbours. */
function disambiguateToken(token: Token, index: number, tokens: Token[]): Token {
  const previousToken = tokens[index - 1];
  const nextToken = tokens[index + 1];
  if (previousToken?.kind === 'article' && token.text.includes('l')) {
    // Scanned decisions and typists substitute "l" for "I": "Art. Vll".
    const value = parseRomanNumeral(token.text.replaceAll('l', 'i'));
    if (value !== null) return { ...token, kind: 'roman', value };
  }
  const isPartPosition =
    previousToken?.kind === 'part' ||
    (previousToken?.value === LETTERED_ARTICLE_NUMBER && tokens[index - 2]?.kind === 'article');
  // "a" and "I" are words in "is Article 3 a right" and "which section I need".
  const canBeWord =
    (token.text === 'a' && !isPartPosition) ||
    (token.text === 'i' && previousToken?.kind !== 'article');
  if (canBeWord && !token.isAttached && nextToken?.kind === 'word') {
    return { ...token, kind: 'word' };
  }
  if (token.kind !== 'letter' || nextToken?.value === undefined) return token;
  if (token.text === 's') return { ...token, kind: 'section' };
  if (token.text === 'p') return { ...token, kind: 'paragraph' };
  const isArticleAbbreviation =
    token.text === 'a' &&
    tokens.some(({ kind, text }) => kind === 'section' || text === 's') &&
    tokens.every(({ kind }) => kind !== 'article');
  return isArticleAbbreviation ? { ...token, kind: 'article' } : token;
}

/** `text` is the output of `normalizeCitationText`. */
export function tokenizeCitation(constitution: Constitution, text: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  for (const { start, text: titleText, division } of matchTitles(constitution, text)) {
    tokens.push(...tokenizeUntitledText(text.slice(offset, start)));
    tokens.push({ kind: 'title', text: titleText, isAttached: false, division });
    offset = start + titleText.length;
  }
  tokens.push(...tokenizeUntitledText(text.slice(offset)));
  return mergeCompoundNumbers(tokens).map(disambiguateToken);
}
