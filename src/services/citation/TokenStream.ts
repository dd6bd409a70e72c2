import type { Token, TokenKind } from './citationSyntax';

/** A cursor over tokens, with backtracking. */
export class TokenStream {
  readonly tokens: readonly Token[];
  index = 0;

  constructor(tokens: readonly Token[]) {
    this.tokens = tokens;
  }

  peekToken(offset = 0): Token | undefined {
    return this.tokens[this.index + offset];
  }

  hasToken(kind: TokenKind): boolean {
    return this.tokens.some((token) => token.kind === kind);
  }

  /** Consumes the next token if its kind is one of `kinds`. */
  acceptToken(...kinds: TokenKind[]): Token | null {
    const token = this.peekToken();
    if (!token || !kinds.includes(token.kind)) return null;
    this.index += 1;
    return token;
  }

  skipTokens(...kinds: TokenKind[]): Token[] {
    const startIndex = this.index;
    while (this.acceptToken(...kinds));
    return this.tokens.slice(startIndex, this.index);
  }

  /** Runs `parse`, and restores `index` when it returns null. */
  tryParse<Result>(parse: (stream: TokenStream) => Result | null): Result | null {
    const startIndex = this.index;
    const result = parse(this);
    if (result === null) this.index = startIndex;
    return result;
  }

  /** Runs `parse` until it returns null. */
  parseRepeatedly<Result>(parse: (stream: TokenStream) => Result | null): Result[] {
    const results: Result[] = [];
    for (let result = this.tryParse(parse); result !== null; result = this.tryParse(parse)) {
      results.push(result);
    }
    return results;
  }
}
