import { findWordsByPrefix } from '../words/findWordsByPrefix';
import { splitWords } from '../words/normalizeText';

const MIN_ROOT_LENGTH = 4;

const SUFFIXES: ReadonlySet<string> = new Set([
  '',
  ...splitWords(`
    ability able al ally als ance ancy ant ants ary ate ated ates ating ation ations ative ator ators
    atory e ed ee ees ence ency ent ents er ers ership es ial ible ic ical ication ications ied ies ing
    ion ions ism ity ive ization ize ized ly ment ments ness or oral ors ory ous s ship ure ures y`),
]);

/** Roots that begin unrelated words: "executive" and "execution", "police" and "policy". */
const AMBIGUOUS_ROOTS: ReadonlySet<string> = new Set(
  splitWords(`
    author capit commun cont count depart execut form gener govern import inform intern liber miner
    mini natur offic organ part pass person polic polit port post presid public quest rest secur stat
    state treat univers`),
);

/** Returns the words of `vocabulary` that differ from `word` only by a derivational suffix. */
export function findDerivations(vocabulary: string[], word: string): string[] {
  const derivations: string[] = [];
  for (let rootLength = MIN_ROOT_LENGTH; rootLength <= word.length; rootLength++) {
    const root = word.slice(0, rootLength);
    if (!SUFFIXES.has(word.slice(rootLength)) || AMBIGUOUS_ROOTS.has(root)) continue;
    for (const candidate of findWordsByPrefix(vocabulary, root)) {
      if (SUFFIXES.has(candidate.slice(rootLength))) derivations.push(candidate);
    }
  }
  return derivations;
}
