import { lookUpCitation } from '@/services/citation/lookUpCitation';

import { describeLookup } from './lookupAssertions';
import { fixtureConstitution } from '../../fixtures/content';

describe('target kinds', () => {
  it.each([
    ['Article III', { kind: 'article', id: 'III' }],
    ['Article IX-C', { kind: 'part', id: 'IX-C' }],
    ['Art. III, Sec. 2', { kind: 'section', id: 'III-2', paragraphIndex: null }],
    ['Art. III, Sec. 3(2)', { kind: 'section', id: 'III-3', paragraphIndex: 1 }],
    ['Article I', { kind: 'section', id: 'I', paragraphIndex: null }],
    ['Preamble', { kind: 'section', id: 'PRE', paragraphIndex: null }],
  ])('resolves "%s"', (queryText, expectedTarget) => {
    expect(lookUpCitation(fixtureConstitution, queryText)).toEqual({
      targets: [expectedTarget],
      message: null,
    });
  });
});

describe('valid citations', () => {
  it.each([
    ['takes titles from the content', 'Island Territory', ['I']],
    ['lists candidates in document order', 'Section 2', ['II-2', 'III-2', 'VIII-2', 'IX-C-2']],
    ['keeps the cited order', 'Art. X, Sec. 1; Art. II, Sec. 1', ['X-1', 'II-1']],
    ['keeps the first target of a repeated id', 'Art. III, Secs. 3(2), 3(1)', ['III-3#1']],
    ['reads an ascending hyphen as a range', 'Art. III, Sec. 2-3', ['III-2', 'III-3']],
    ['reads a descending hyphen as a pinpoint', 'Art. III, Sec. 3-2', ['III-3#1']],
    ['reads "par." as an item in a numbered section', 'Art. VIII, Sec. 2, par. 3', ['VIII-2#5']],
    ['reads "par." as an ordinal elsewhere', 'Art. VII, Sec. 1, par. 3', ['VII-1#2']],
    ['ignores a quoted phrase beside a citation', 'III-1 "Art. II"', ['III-1']],
  ])('%s', (_description, queryText, targets) => {
    expect(describeLookup(fixtureConstitution, queryText)).toEqual({ targets, message: null });
  });
});

describe('invalid citations', () => {
  it.each([
    ['Article XIII', [], 'The Constitution has 12 Articles'],
    ['Articles 12 to 14', ['XII'], 'The Constitution has 12 Articles'],
    ['Art. III, Sec. 4', [], 'Article III has 3 sections'],
    ['Art. III, Sec. 0', [], 'Article III has 3 sections'],
    ['Art. III, Secs. 1 and 9', ['III-1'], 'Article III has 3 sections'],
    ['Art. III, Secs. 3-99999999999999999999', ['III-3'], 'Article III has 3 sections'],
    ['Art. I, Sec. 2', [], 'Article I has 1 section'],
    ['Art. IX-C, Sec. 3', [], 'Article IX-C has 2 sections'],
    ['Art. IX, Sec. 3', [], 'No part of Article IX has more than 2 sections'],
    ['Section 4', [], 'No Article has more than 3 sections'],
    ['Art. IX-E', [], 'Article IX has parts A to D'],
    ['Art. II-A', [], 'Article II has no lettered parts'],
    ['Art. VII, Sec. 1, par. 4', ['VII-1'], 'Art. VII, Sec. 1 has 3 paragraphs'],
    ['Art. VIII, Sec. 2(4)', ['VIII-2'], 'Art. VIII, Sec. 2 has paragraphs (1) to (3)'],
    ['Art. VIII, Sec. 2(2)(c)', ['VIII-2'], 'Art. VIII, Sec. 2(2) has paragraphs (a) to (b)'],
    ['Sec. 1(5), Arts. II and III', ['II-1', 'III-1'], 'Art. II, Sec. 1 has 1 paragraph'],
    ['Art. III, Secs. 1-2(5)', ['III-1', 'III-2'], 'None of these sections has that paragraph'],
  ])('explains "%s"', (queryText, targets, message) => {
    expect(describeLookup(fixtureConstitution, queryText)).toEqual({ targets, message });
  });

  it('ignores a query longer than the search field allows', () => {
    expect(describeLookup(fixtureConstitution, 'Art. III, Sec. 1; '.repeat(1000))).toEqual({
      targets: [],
      message: null,
    });
  });
});
