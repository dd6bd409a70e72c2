import type { Constitution } from '@/types/content';

import type { Division } from './citationSyntax';

interface Title {
  /** Regular expression source, without capture groups, for the title and its aliases. */
  source: string;
  division: Division;
}

interface TitleIndex {
  titles: Title[];
  /** Capture group N + 1 of both patterns matches `titles[N]`. */
  embeddedPattern: RegExp;
  wholeQueryPattern: RegExp;
}

export interface TitleMatch {
  start: number;
  text: string;
  division: Division;
}

/** Other names of an Article or part, keyed by the significant words of its title. */
const TITLE_ALIASES: Record<string, string[]> = {
  'declaration principles state policies': ['declaration of principles', 'state policies'],
  'bill rights': ['katipunan ng mga karapatan'],
  'judicial department': ['judiciary'],
  'civil service commission': ['civil service', 'csc'],
  'commission elections': ['comelec'],
  'commission audit': ['coa'],
  'national economy patrimony': ['national economy'],
};

const STOP_WORD_PATTERN = /^(?:the|and|or|of|on|ng|mga|)$/;
const WORD_GAP_SOURCE = '\\W*(?:(?:and|or|of|on|ng|mga)\\W*)*';
const FILLER_SOURCE = '(?:\\W|the|of|in|1987|philippines?|const(?:i|itution)?)*';
const NO_MATCH_SOURCE = '(?!)';

const titleIndexCache = new WeakMap<Constitution, TitleIndex>();

function getSignificantWords(title: string): string[] {
  const words = title.toLowerCase().split(/[^a-z]+/);
  return words.filter((word) => !STOP_WORD_PATTERN.test(word));
}

/** The pattern ignores punctuation, stop words and plural endings. */
function createNameSource(name: string): string {
  const stems = getSignificantWords(name).map((word) => word.replace(/s?$/, 's?'));
  return stems.join(WORD_GAP_SOURCE);
}

function createTitle(title: string, articleNumber: number, partLetter: string | null): Title {
  const aliases = TITLE_ALIASES[getSignificantWords(title).join(' ')] ?? [];
  return {
    source: [title, ...aliases].map(createNameSource).join('|'),
    division: { articleRange: { first: articleNumber, last: articleNumber }, partLetter },
  };
}

function createTitleIndex({ articles, parts }: Constitution): TitleIndex {
  const titles = [
    ...articles.map(({ title, order }) => createTitle(title, order, null)),
    ...articles.flatMap(({ id, order }) =>
      parts
        .filter(({ articleId, letter }) => articleId === id && letter !== null)
        .map(({ title, letter }) => createTitle(title, order, letter)),
    ),
  ];
  const embeddedSource = titles.map(({ source }) => `(${source})`).join('|');
  const wholeQuerySource = articles
    .map(({ title }) =>
      getSignificantWords(title).length > 1 ? createNameSource(title) : NO_MATCH_SOURCE,
    )
    .map((source) => `(${source})`)
    .join('|');
  return {
    titles,
    embeddedPattern: new RegExp(`(?<![a-z])(?:${embeddedSource})(?![a-z])`, 'g'),
    wholeQueryPattern: new RegExp(`^${FILLER_SOURCE}(?:${wholeQuerySource})${FILLER_SOURCE}$`),
  };
}

function getTitleIndex(constitution: Constitution): TitleIndex {
  let titleIndex = titleIndexCache.get(constitution);
  if (!titleIndex) {
    titleIndex = createTitleIndex(constitution);
    titleIndexCache.set(constitution, titleIndex);
  }
  return titleIndex;
}

function getMatchedDivision(titles: Title[], match: RegExpMatchArray): Division | null {
  return titles.find((_, index) => match[index + 1] !== undefined)?.division ?? null;
}

/** The Article whose multi-word title is all of `text`. A one-word title is an ordinary word. */
export function matchWholeQueryTitle(constitution: Constitution, text: string): Division | null {
  const { titles, wholeQueryPattern } = getTitleIndex(constitution);
  const match = wholeQueryPattern.exec(text);
  return match && getMatchedDivision(titles, match);
}

/** Every title of an Article or lettered part in `text`, in order. */
export function matchTitles(constitution: Constitution, text: string): TitleMatch[] {
  const { titles, embeddedPattern } = getTitleIndex(constitution);
  return [...text.matchAll(embeddedPattern)].flatMap((match) => {
    const division = getMatchedDivision(titles, match);
    return division ? [{ start: match.index, text: match[0], division }] : [];
  });
}
