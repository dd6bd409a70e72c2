/** The one Article whose parts have letters, which makes "9c" a citation and "3d" a word. */
export const LETTERED_ARTICLE_NUMBER = 9;

export type KeywordKind =
  | 'article'
  | 'part'
  | 'section'
  | 'paragraph'
  | 'numberLabel'
  | 'preamble'
  | 'constitution'
  | 'and'
  | 'to'
  | 'of';

export type NumberKind = 'arabic' | 'roman' | 'cardinal' | 'ordinal';

export type PunctuationKind = 'hyphen' | 'comma' | 'semicolon' | 'point' | 'open' | 'close';

export type TokenKind =
  KeywordKind | NumberKind | PunctuationKind | 'last' | 'letter' | 'title' | 'word';

export interface Token {
  kind: TokenKind;
  text: string;
  /** True when no whitespace precedes the token. */
  isAttached: boolean;
  /** Set when `kind` is a `NumberKind`. */
  value?: number;
  /** Set when `kind` is "title". */
  division?: Division;
}

/** Inclusive. A single number has `first === last`. */
export interface NumberRange {
  first: number;
  last: number;
}

/** Articles, a lettered part, or both. A null field matches everything. */
export interface Division {
  articleRange: NumberRange | null;
  partLetter: string | null;
}

export type PinpointStep =
  { kind: 'number'; value: number } | { kind: 'letter'; letter: string } | { kind: 'last' };

export interface SectionItem {
  sectionRange: NumberRange;
  /** Outermost step first. */
  pinpoint: PinpointStep[];
}

export interface DivisionClause {
  kind: 'division';
  /** "keyword" is "Art. IX", "bare" is "IX", and "name" is a title or "Part C". */
  form: 'keyword' | 'bare' | 'name';
  divisions: Division[];
}

export type Clause =
  | DivisionClause
  | { kind: 'section'; items: SectionItem[] }
  | { kind: 'paragraph'; pinpoint: PinpointStep[] }
  | { kind: 'preamble' };

/** One cited provision or range, not yet checked against the content. */
export interface ProvisionReference extends Division {
  kind: 'provision';
  sectionRange: NumberRange | null;
  pinpoint: PinpointStep[];
}

export type Reference = ProvisionReference | { kind: 'preamble' };
