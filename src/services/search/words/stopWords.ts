import { splitWords } from './normalizeText';

/** Not hits in a text search, unless they are quoted or the query has no other word. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  splitWords('a an and are as at be by for from in is it its of on or that the to with'),
);

const ENGLISH_FILLER_WORDS = `
  about actually also am any anybody anyone anything been being but can cannot cant could did
  didnt do does doesnt doing dont else even ever get gets getting got had has have having he
  her here hi him his i if im into isnt ive just may me might must my myself our please pls
  really said say says shall she should so some somebody someone something still such talks tell
  than their them then there theres these they this those us v versus vs was we were what whats
  whether which while whom whos whose will would you your`;

const FILIPINO_FILLER_WORDS = `
  akin aking ako akong alin aming ang ano anong anu ating ay ba bakit bang bilang daw din dito
  gaano ilan ilang isang ito iyon ka kailan kami kaming kanilang kapag kay kayo ko kong kung lang
  maaari maaaring mag magkano maging mga mo na naman namin nang natin ng nga ni nila nito niya o
  pa paano pag pano para po puwede puwedeng pwede pwedeng raw rin sa saan si sila sino sinong
  siya tayo tayong tungkol ukol yung`;

/** Words that frame a question without naming its subject. Best matches ignore them. */
export const FILLER_WORDS: ReadonlySet<string> = new Set([
  ...STOP_WORDS,
  ...splitWords(ENGLISH_FILLER_WORDS),
  ...splitWords(FILIPINO_FILLER_WORDS),
]);

/** Words that fit a question on any subject. They only break ties between best matches. */
export const GENERIC_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    1987 according allow allowed allows article basis become clause concept constitution
    constitutional define definition doctrine example examples explain explained explanation
    happen happens hello how importance kinds legal legally list mean meaning means mention
    nature need needed needs ok okay overview philippine philippines possible principle provision
    provisions regarding reviewer rule rules scope section summary test time types under when
    where who why`),
);

/** Words that suggest a question about the law, whatever its other words are. */
export const LEGAL_QUESTION_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    allowed bawal can clause constitution constitutional doctrine illegal karapatan legal may
    prohibited protected puwede pwede pwedeng required rights unconstitutional`),
);
