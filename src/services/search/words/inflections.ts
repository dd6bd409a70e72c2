/** Inflecting a shorter word yields unrelated words: "us" and "used", "be" and "bed". */
const MIN_BASE_LENGTH = 3;

const CONSONANT_Y_PATTERN = /[^aeiou]y$/;
const SIBILANT_PATTERN = /(?:[sxz]|[cs]h)$/;
const DOUBLING_PATTERN = /[^aeiou][aeiou][^aeiouwxy]$|quit$/;
const ONE_SYLLABLE_PATTERN = /^[^aeiouy]+[aeiou][^aeiou]$/;
const PLURAL_SUFFIX_PATTERN = /(?:s|men|children)$/;
const VERB_SUFFIX_PATTERN = /(?:ed|ings?|ments?)$/;
const INITIALISM_PATTERN = /^[^aeiou]{2}$/;
const LATIN_WORD_PATTERN = /^[a-z]+$/;

/** Words that are spelled like an inflection of an unrelated word. */
const FALSE_INFLECTIONS = new Set(['news', 'press', 'feed', 'seed', 'evening', 'united']);

function listPlurals(base: string): string[] {
  const irregular = base.replace(/man$/, 'men').replace(/child$/, 'children');
  if (irregular !== base) return [irregular, `${irregular}s`, `${base}s`];
  if (CONSONANT_Y_PATTERN.test(base)) return [`${base.slice(0, -1)}ies`, `${base}s`];
  // A possessive has lost its apostrophe, so every word also takes a plain "s".
  return SIBILANT_PATTERN.test(base) || base.endsWith('o')
    ? [`${base}es`, `${base}s`]
    : [`${base}s`];
}

function listParticiples(base: string): string[] {
  const truncated = base.slice(0, -1);
  if (base.endsWith('ee')) return [`${base}d`, `${base}ing`];
  if (CONSONANT_Y_PATTERN.test(base)) return [`${truncated}ied`, `${base}ing`];

  let stems = [base.endsWith('e') ? truncated : base];
  if (DOUBLING_PATTERN.test(base)) {
    const doubled = base + base.slice(-1);
    stems = ONE_SYLLABLE_PATTERN.test(base) ? [doubled] : [doubled, base];
  }
  return stems.flatMap((stem) => [`${stem}ed`, `${stem}ing`, `${stem}ings`]);
}

function listVerbForms(base: string): string[] {
  const nounStems = base.endsWith('dge') ? [base, base.slice(0, -1)] : [base];
  return listParticiples(base).concat(...nounStems.map((stem) => [`${stem}ment`, `${stem}ments`]));
}

function isInflectable(word: string): boolean {
  return word.length >= MIN_BASE_LENGTH && LATIN_WORD_PATTERN.test(word);
}

/** Inverts `listForms`. Some results are not words, which is harmless: they match nothing. */
function findBases(word: string, listForms: (base: string) => string[]): string[] {
  if (FALSE_INFLECTIONS.has(word)) return [];
  const stem = word.replace(/(?:i?e[sd]|ings?|ments?|rens?|s)$/, '').replace(/men$/, 'man');
  const candidates = new Set([word.slice(0, -1), stem, `${stem}e`, `${stem}y`, stem.slice(0, -1)]);
  return [...candidates].filter((base) => isInflectable(base) && listForms(base).includes(word));
}

/** Returns the candidate bases of a word that ends in -ed, -ing or -ment. */
export function findVerbBases(word: string): string[] {
  return VERB_SUFFIX_PATTERN.test(word) ? findBases(word, listVerbForms) : [];
}

/** Returns `word`, its singular, and their plural, possessive, -ed, -ing and -ment forms. */
export function listInflections(word: string): string[] {
  if (INITIALISM_PATTERN.test(word)) return [word, `${word}s`];
  if (!isInflectable(word)) return [word];
  const bases = PLURAL_SUFFIX_PATTERN.test(word) ? [word, ...findBases(word, listPlurals)] : [word];
  const forms = bases.flatMap((base) => listPlurals(base).concat(listVerbForms(base)));
  return bases.concat(forms.filter((form) => !FALSE_INFLECTIONS.has(form)));
}
