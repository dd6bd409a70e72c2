import { splitWords } from './normalizeText';

const SMALL_NUMBERS = splitWords(`
  zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`);
const TENS = splitWords('zero ten twenty thirty forty fifty sixty seventy eighty ninety');
const DENOMINATORS: Record<string, string> = { 2: 'half', 3: 'third', 4: 'fourth', 5: 'fifth' };

const FRACTION_CHARACTER_PATTERN = /[¼-¾⅓-⅘]/g;
const FRACTION_PATTERN = /\b([1-4]) ?[/⁄] ?([2-5])(?:rds?|ths?|s)?\b/gi;

function spellNumber(value: number): string {
  const unit = value % 10 === 0 ? '' : SMALL_NUMBERS[value % 10];
  return SMALL_NUMBERS[value] ?? `${TENS[Math.floor(value / 10)]} ${unit}`.trim();
}

function spellFraction(_match: string, numerator: string, denominator: string): string {
  const pluralSuffix = numerator === '1' ? '' : 's';
  return `${spellNumber(Number(numerator))} ${DENOMINATORS[denominator]}${pluralSuffix}`;
}

/** Returns each number below 100 as a figure and in words: ["24", "twenty four"]. */
export function listNumberSpellings(): string[][] {
  return Array.from({ length: 100 }, (_, value) => [String(value), spellNumber(value)]);
}

/** Rewrites the notations whose punctuation carries meaning, before normalization removes it. */
export function spellOutSymbols(queryText: string): string {
  return queryText
    .replace(FRACTION_CHARACTER_PATTERN, (character) => ` ${character.normalize('NFKD')} `)
    .replace(FRACTION_PATTERN, spellFraction)
    .replace(/(\d) ?%/g, '$1 percent ');
}
