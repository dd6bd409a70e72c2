import type { NumberKind } from './citationSyntax';

export interface ParsedNumber {
  kind: NumberKind;
  value: number;
}

// In each list, the word at index N has the value N + 1.
const ROMAN_UNITS = 'i ii iii iv v vi vii viii ix';
const ENGLISH_CARDINALS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen twenty';
const ENGLISH_ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth';
const FILIPINO_CARDINALS = 'isa dalawa tatlo apat lima anim pito walo siyam sampu';
const FILIPINO_ORDINAL_STEMS = 'una lawa tlo apat lima anim pito walo siyam sampu';
const SPANISH_CARDINALS = 'uno dos tres kuwatro singko sais siyete otso nuwebe diyes';

const ROMAN_PATTERN = /^(x{0,3})(ix|iv|v?i{0,3})$/;
const DIGITS_PATTERN = /^(ika-?)?(\d+)(st|nd|rd|th)?$/;
const FILIPINO_TEEN_PATTERN = /^labi(?:ng|n|m)-?(.+)$/;
const FILIPINO_ORDINAL_PATTERN = /^(?:ika-?|panga(?=lawa|tlo)|pang-?|(?=una))(.+?)(?:ng)?$/;

function findWordValue(wordList: string, word: string | undefined): number | null {
  const index = word ? wordList.split(' ').indexOf(word) : -1;
  return index === -1 ? null : index + 1;
}

export function parseRomanNumeral(text: string): number | null {
  const [, tens = '', units = ''] = ROMAN_PATTERN.exec(text) ?? [];
  return tens || units ? tens.length * 10 + (findWordValue(ROMAN_UNITS, units) ?? 0) : null;
}

function parseCardinalWord(word: string): number | null {
  if (word === 'dalawampu') return 20;
  if (word === 'thirty' || word === 'tatlumpu') return 30;
  const teenUnit = findWordValue(FILIPINO_CARDINALS, FILIPINO_TEEN_PATTERN.exec(word)?.[1]);
  if (teenUnit !== null) return 10 + teenUnit;
  return (
    findWordValue(ENGLISH_CARDINALS, word) ??
    findWordValue(FILIPINO_CARDINALS, word) ??
    findWordValue(SPANISH_CARDINALS, word)
  );
}

function parseOrdinalWord(word: string): number | null {
  if (word === 'thirtieth') return 30;
  return (
    findWordValue(ENGLISH_ORDINALS, word) ??
    findWordValue(FILIPINO_ORDINAL_STEMS, FILIPINO_ORDINAL_PATTERN.exec(word)?.[1])
  );
}

/** Parses one lower-case lexeme: "3", "iii", "three", "tatlo", "3rd", "third" or "ikatlong". */
export function parseNumber(text: string): ParsedNumber | null {
  const [, prefix, digits, suffix] = DIGITS_PATTERN.exec(text) ?? [];
  if (digits) return { kind: prefix || suffix ? 'ordinal' : 'arabic', value: Number(digits) };
  const romanValue = parseRomanNumeral(text);
  if (romanValue !== null) return { kind: 'roman', value: romanValue };
  const cardinalValue = parseCardinalWord(text);
  if (cardinalValue !== null) return { kind: 'cardinal', value: cardinalValue };
  const ordinalValue = parseOrdinalWord(text);
  return ordinalValue === null ? null : { kind: 'ordinal', value: ordinalValue };
}
