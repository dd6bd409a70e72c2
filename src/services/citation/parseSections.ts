import type { NumberRange, PinpointStep, SectionItem, Token, TokenKind } from './citationSyntax';
import type { TokenStream } from './TokenStream';

/** True for the second number of "Sec. 18 60 days", which belongs to the words after it. */
export function isQuantityNext(stream: TokenStream): boolean {
  return !stream.peekToken()?.isAttached && stream.peekToken(1)?.kind === 'word';
}

/** Parses "4", "4-7", "4 to 7" or "4 to Sec. 7". A hyphen makes a range only when it ascends. */
export function parseRange(stream: TokenStream, keywordKind: TokenKind): NumberRange | null {
  const startToken = stream.acceptToken('arabic', 'roman', 'cardinal', 'ordinal');
  if (startToken?.value === undefined) return null;
  const start = startToken.value;
  const end = stream.tryParse(() => {
    const operator = stream.acceptToken('to', 'hyphen');
    if (!operator) return null;
    stream.skipTokens('hyphen', keywordKind);
    const value = stream.acceptToken(startToken.kind)?.value;
    return value !== undefined && (operator.kind === 'to' || value > start) ? value : null;
  });
  return { first: Math.min(start, end ?? start), last: Math.max(start, end ?? start) };
}

export function createPinpointStep({ kind, text, value }: Token): PinpointStep {
  if (kind === 'last') return { kind: 'last' };
  return value === undefined ? { kind: 'letter', letter: text } : { kind: 'number', value };
}

/** Parses "(2)", "(a)" or "(2-a)". The last bracket of a query may be unclosed. */
function parseBracketedSteps(stream: TokenStream): PinpointStep[] | null {
  // After a closing bracket, a comma or hyphen introduces a sibling item: "5(1), (2)".
  if (stream.peekToken(-1)?.kind !== 'close') stream.skipTokens('comma', 'hyphen');
  if (!stream.acceptToken('open')) return null;
  const tokens = stream.parseRepeatedly(() => {
    stream.skipTokens('hyphen', 'comma', 'and', 'to');
    return stream.acceptToken('arabic', 'letter');
  });
  if (tokens.length === 0 || (stream.peekToken() && !stream.acceptToken('close'))) return null;
  // "(1, 2)" lists sibling items, of which the first is the target.
  const nestedTokens = tokens.filter((token, index) => token.kind !== tokens[index - 1]?.kind);
  return nestedTokens.map(createPinpointStep);
}

/** Parses the suffix of "8.1", "2c" or "2-c". */
function parseUnbracketedStep(stream: TokenStream): PinpointStep[] | null {
  const operator = stream.acceptToken('point', 'hyphen', 'comma');
  const token = stream.acceptToken(operator?.kind === 'point' ? 'arabic' : 'letter');
  return token && [createPinpointStep(token)];
}

export function parsePinpoint(stream: TokenStream): PinpointStep[] {
  return stream
    .parseRepeatedly(() => stream.tryParse(parseBracketedSteps) ?? parseUnbracketedStep(stream))
    .flat();
}

/** Parses the second number of "26-2" or "26 2", which does not ascend. */
function parseDescendingStep(stream: TokenStream, sectionNumber: number): PinpointStep[] | null {
  if (!stream.acceptToken('hyphen') && isQuantityNext(stream)) return null;
  const value = stream.acceptToken('arabic')?.value;
  return value !== undefined && value <= sectionNumber ? [{ kind: 'number', value }] : null;
}

/** Parses the "and (2)" of "5(1) and (2)". */
function parseSiblingPinpoint(stream: TokenStream): PinpointStep[] | null {
  stream.skipTokens('comma', 'hyphen', 'and', 'to');
  return parseBracketedSteps(stream);
}

function parseSectionItem(stream: TokenStream): SectionItem | null {
  const isBracketed = stream.acceptToken('open') !== null;
  const sectionRange = parseRange(stream, 'section');
  if (!sectionRange) return null;
  if (isBracketed) stream.acceptToken('close');
  const leadingSteps = stream.tryParse(() => parseDescendingStep(stream, sectionRange.last));
  const pinpoint = [...(leadingSteps ?? []), ...parsePinpoint(stream)];
  // A section has one target, so further pinpoints in it are discarded.
  stream.parseRepeatedly(parseSiblingPinpoint);
  return { sectionRange, pinpoint };
}

/** Parses "1, 23(2) and 28-30". */
export function parseSectionList(stream: TokenStream): SectionItem[] | null {
  const numberKind = stream.peekToken()?.kind;
  const firstItem = parseSectionItem(stream);
  if (!firstItem) return null;
  const otherItems = stream.parseRepeatedly(() => {
    const hasSeparator = stream.skipTokens('comma', 'semicolon', 'and').length > 0;
    // Another clause starts in "III-1, IV-2", "Sec. 18, 2nd paragraph" and "9c 1, 9d 1".
    if (stream.peekToken()?.kind !== numberKind) return null;
    if (stream.peekToken(1)?.kind === 'letter' && stream.peekToken(2)?.kind === 'arabic') {
      return null;
    }
    const isProse = isQuantityNext(stream) || stream.peekToken(1)?.kind === 'hyphen';
    return hasSeparator || !isProse ? parseSectionItem(stream) : null;
  });
  return [firstItem, ...otherItems];
}
