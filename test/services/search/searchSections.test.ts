import { searchSections } from '@/services/search/searchSections';

import { createTextIndex, fixtureIndex, listSectionIds } from './searchFixtures';

const findSectionIds = (queryText) => listSectionIds(searchSections(fixtureIndex, queryText));
const findTexts = (texts, queryText) =>
  searchSections(createTextIndex(texts), queryText).map((match) => match.section.text);

describe('words', () => {
  it('requires every word, in any order', () => {
    expect(findSectionIds('process boat')).toEqual(['III-1']);
  });

  it('ranks by hit count and then by position', () => {
    const texts = ['One net.', 'A net, a net.', 'Old net.'];
    expect(findTexts(texts, 'net')).toEqual(['A net, a net.', 'One net.', 'Old net.']);
  });

  it.each([
    ['dynasty', 'dynasties'],
    ['dynasties', 'dynasty'],
    ['tax', 'taxes'],
    ['woman', 'women'],
    ['children', 'child'],
    ['pilot', 'pilot’s'],
    ["pilot's", 'pilots’'],
    ['VP', 'VP’s'],
    ['vote', 'voted'],
    ['vote', 'voting'],
    ['submit', 'submitted'],
    ['impeach', 'impeachment'],
  ])('matches %s with its inflection %s', (word, inflection) => {
    expect(findTexts([word, inflection], word)).toEqual([word, inflection]);
  });

  it.each([
    ['war', 'warrant'],
    ['age', 'suffrage'],
    ['executive', 'execution'],
    ['housing', 'house'],
    ['statement', 'state'],
    ['not', 'noted'],
    ['news', 'new'],
    ['pres', 'press'],
  ])('does not match %s with %s', (word, otherWord) => {
    expect(findTexts([word, otherWord], word)).toEqual([word]);
  });

  it('falls back to the base of an inflection that is not in the text', () => {
    expect(findSectionIds('impeached')).toEqual(['XI-1']);
  });

  it('treats a word with no match as a prefix', () => {
    expect(findSectionIds('suffr')).toEqual(['V-1']);
  });

  it('does not match the middle of a word', () => {
    expect(findSectionIds('frage')).toEqual([]);
  });
});

describe('stop words', () => {
  it('neither requires nor counts them', () => {
    const [match] = searchSections(createTextIndex(['The writ, the seal.']), 'of the writ');
    expect(match.hitCount).toBe(1);
  });

  it('matches them when the query has no other word', () => {
    expect(findTexts(['Of the sea.', 'The sea.'], 'of the')).toEqual(['Of the sea.']);
  });
});

describe('phrases', () => {
  const texts = ['Right of way.', 'Rights of way.', 'Way of right.', 'Right way.'];

  it.each(['"right of way"', '“Right-of-way”', '"right  of way'])('matches %s exactly', (query) => {
    expect(findTexts(texts, query)).toEqual(['Right of way.']);
  });

  it('does not treat single quotes as a phrase', () => {
    expect(findTexts(texts, "'right of way'")).toHaveLength(4);
  });

  it('requires the words beside a phrase', () => {
    expect(findSectionIds('"due process" boats')).toEqual(['III-1']);
  });

  it('does not treat a quoted word as a prefix', () => {
    expect(findSectionIds('"suffr"')).toEqual([]);
  });
});

describe('input', () => {
  it.each(['paranaque', 'PARAÑAQUE', 'Paran\u0303aque', '  (parañaque?!) ', 'para\u00adnaque'])(
    'ignores case, diacritics and punctuation in %j',
    (queryText) => {
      expect(findSectionIds(queryText)).toEqual(['IV-1']);
    },
  );

  it.each(['two-thirds', 'two thirds', 'two–thirds', 'twothirds', '2/3', '⅔'])(
    'finds "two-thirds" from %s',
    (queryText) => {
      expect(findSectionIds(queryText)).toEqual(['VI-1']);
    },
  );

  it('finds a closed compound from its hyphenated spelling', () => {
    expect(findSectionIds('sand-bar')).toEqual(['I']);
  });

  it.each(['', 'a', '"a"', '""', '.*', '[a-z]+(', 'constructor', '__proto__'])(
    'finds nothing for %j',
    (queryText) => {
      expect(findSectionIds(queryText)).toEqual([]);
    },
  );

  it('reads only the first 200 characters', () => {
    expect(findSectionIds(`${'pearls'.padEnd(200)}xyzq`)).toEqual(['XII-1']);
  });
});
