import * as fc from 'fast-check';

import { lookUpCitation } from '@/services/citation/lookUpCitation';

import { describeLookup, expectPinpointsToRoundTrip } from './lookupAssertions';
import { fixtureConstitution } from '../../fixtures/content';

const RUN_OPTIONS = { seed: 1987, numRuns: 500 };

const FRAGMENTS = [
  ...'art arts sec § a s par part no preamble const of and to comelec due c i iii ix'.split(' '),
  ...'0 1 2 3 9 2nd last twenty one 99999999999999999999 - . , ; : ( ) " & \ud800'.split(' '),
  'bill of rights',
];

const fragmentQuery = fc
  .array(fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom('', ' ', ' ')), { maxLength: 14 })
  .map((pairs) => pairs.flat().join(''));

const anyQuery = fc.oneof(
  fc.string({ unit: 'binary' }),
  fragmentQuery,
  fragmentQuery.map((suffix) => `art 8 sec 2 ${suffix}`),
);

/** Generates plain paragraphs, or numbered items with sub-items and continuation paragraphs. */
const sectionText = fc
  .oneof(
    fc.array(fc.constant('Plain.'), { minLength: 1 }),
    fc
      .tuple(
        fc.subarray(['Lead-in:']),
        fc.array(fc.subarray(['More.', '(a) Sub-item.', 'More.', '(b) Sub-item.']), {
          minLength: 1,
        }),
      )
      .map(([leadIn, items]) => [
        ...leadIn,
        ...items.flatMap((paragraphs, index) => [`(${index + 1}) Item.`, ...paragraphs]),
      ]),
  )
  .map((paragraphs) => paragraphs.join('\n\n'));

it('returns distinct, existing targets for any string', () => {
  const { articlesById, partsById, sectionsById } = fixtureConstitution;
  const mapsByKind = { article: articlesById, part: partsById, section: sectionsById };
  const property = fc.property(anyQuery, (queryText) => {
    const { targets } = lookUpCitation(fixtureConstitution, queryText);
    const validIds = targets.filter(({ kind, id }) => mapsByKind[kind].has(id)).map(({ id }) => id);
    expect(new Set(validIds).size).toBe(targets.length);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('returns nothing for any query that names another instrument', () => {
  const instrument = fc.constantFrom('1973 Constitution', 'Rule 65', 'RA 9165', 'Civil Code');
  const property = fc.property(instrument, anyQuery, (instrumentName, queryText) => {
    expect(describeLookup(fixtureConstitution, `${instrumentName}, ${queryText}`)).toEqual({
      targets: [],
      message: null,
    });
  });
  fc.assert(property, RUN_OPTIONS);
});

it('parses every pinpoint citation back to its paragraph, for any paragraph structure', () => {
  const numberedSection = fc.constantFrom(
    ...fixtureConstitution.sections.filter(({ number }) => number !== null),
  );
  const property = fc.property(numberedSection, sectionText, (originalSection, text) => {
    const section = { ...originalSection, text };
    const sections = fixtureConstitution.sections.with(section.position, section);
    expectPinpointsToRoundTrip({ ...fixtureConstitution, sections }, section);
  });
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 100 });
});
