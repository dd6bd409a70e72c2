import { formatCitation, formatShortCitation } from '@/services/citation/formatCitation';

import spellingGroups from './citation-spellings.json';
import { readBuiltConstitution } from '../../scripts/content/readBuiltConstitution';
import { describeLookup, expectPinpointsToRoundTrip } from '../services/citation/lookupAssertions';

const constitution = readBuiltConstitution();

describe.each(Object.entries(spellingGroups))('%s', (_groupName, rows) => {
  const cases = rows.flatMap(({ queries, expectedTargets }) =>
    queries.map((queryText) => [queryText, expectedTargets]),
  );

  it.each(cases)('resolves %j to %j', (queryText, targets) => {
    expect(describeLookup(constitution, queryText)).toEqual({ targets, message: null });
  });
});

it.each([
  ['full citation', formatCitation],
  ['short citation', formatShortCitation],
])('parses the %s of every section back to that section', (_description, formatSection) => {
  for (const section of constitution.sections) {
    expect(describeLookup(constitution, formatSection(section))).toEqual({
      targets: [section.id],
      message: null,
    });
  }
});

it('parses the pinpoint citation of every paragraph back to that paragraph', () => {
  for (const section of constitution.sections) expectPinpointsToRoundTrip(constitution, section);
});

it.each([
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen',
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth',
  'isa dalawa tatlo apat lima anim pito walo siyam sampu labing-isa labindalawa',
  'una ikalawa ikatlo ikaapat ikalima ikaanim ikapito ikawalo ikasiyam ikasampu',
  'uno dos tres kuwatro singko sais siyete otso nuwebe diyes',
])('reads the number words "%s"', (numberWords) => {
  numberWords.split(' ').forEach((numberWord, index) => {
    const { targets } = describeLookup(constitution, `Bill of Rights, section ${numberWord}`);
    expect(targets).toEqual([`III-${index + 1}`]);
  });
});
