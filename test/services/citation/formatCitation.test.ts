import {
  formatCitation,
  formatParagraphQuotation,
  formatPinpointCitation,
  formatSectionQuotation,
  formatShortCitation,
  formatShortPinpointCitation,
} from '@/services/citation/formatCitation';

import { fixtureConstitution } from '../../fixtures/content';

const getSection = (sectionId) => fixtureConstitution.sectionsById.get(sectionId);

it.each([
  ['III-1', 'Art. III, Sec. 1'],
  ['IX-C-2', 'Art. IX-C, Sec. 2'],
  ['II-2', 'Art. II, Sec. 2'],
  ['I', 'Art. I'],
  ['PRE', 'Preamble'],
])('formats the short citation of %s as "%s"', (sectionId, expected) => {
  expect(formatShortCitation(getSection(sectionId))).toBe(expected);
});

it('names the Constitution in a full citation', () => {
  expect(formatCitation(getSection('IX-C-2'))).toBe('1987 Const., Art. IX-C, Sec. 2');
});

it.each([
  ['a numbered item', 'III-3', 0, 'Art. III, Sec. 3(1)'],
  ['a lettered item', 'VIII-2', 3, 'Art. VIII, Sec. 2(2)(a)'],
  ['an unnumbered paragraph', 'VII-1', 2, 'Art. VII, Sec. 1, par. 3'],
  ['the first of several unnumbered paragraphs', 'VII-1', 0, 'Art. VII, Sec. 1, par. 1'],
  ['a paragraph that continues an item', 'VIII-2', 6, 'Art. VIII, Sec. 2(3), par. 2'],
  ['the lead-in of a list', 'VIII-2', 0, 'Art. VIII, Sec. 2'],
  ['an only paragraph', 'III-1', 0, 'Art. III, Sec. 1'],
])('formats the pinpoint of %s', (_description, sectionId, paragraphIndex, expected) => {
  expect(formatShortPinpointCitation(getSection(sectionId), paragraphIndex)).toBe(expected);
});

it('throws for an unknown paragraphIndex', () => {
  expect(() => formatPinpointCitation(getSection('III-1'), 1)).toThrow(
    'Unknown paragraphIndex 1 in section "III-1"',
  );
});

it('quotes a section below its citation', () => {
  expect(formatSectionQuotation(getSection('X-1'))).toBe(
    '1987 Const., Art. X, Sec. 1\n\nEach cove elects a warden.',
  );
});

it('quotes a paragraph below its pinpoint citation', () => {
  expect(formatParagraphQuotation(getSection('VIII-2'), 4)).toBe(
    '1987 Const., Art. VIII, Sec. 2(2)(b)\n\n(b) Cases about nets.',
  );
});
