import { describeNoteSection } from '@/services/format/describeNoteSection';
import { formatCount } from '@/services/format/formatCount';
import { formatExcerpt } from '@/services/format/formatExcerpt';
import { formatRelativeTime } from '@/services/format/formatRelativeTime';

import { fixtureConstitution } from '../../fixtures/content';

describe('formatCount', () => {
  it.each([
    [0, '0 notes'],
    [1, '1 note'],
    [999, '999 notes'],
    [1234567, '1,234,567 notes'],
  ])('formats %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'note')).toBe(expectedText);
  });

  it('uses an irregular plural', () => {
    expect(formatCount(2, 'copy', 'copies')).toBe('2 copies');
  });
});

describe('formatExcerpt', () => {
  it.each([
    ['keeps 80 characters', 'a'.repeat(80), 'a'.repeat(80)],
    ['truncates 81 characters', 'a'.repeat(81), `${'a'.repeat(80)}…`],
    ['joins lines and trims', ' One\n\ntwo ', 'One two'],
    ['removes punctuation before the ellipsis', `${'a'.repeat(78)}, more`, `${'a'.repeat(78)}…`],
    ['does not split a surrogate pair', `${'a'.repeat(79)}📚`, `${'a'.repeat(79)}…`],
  ])('%s', (_description, text, expectedExcerpt) => {
    expect(formatExcerpt(text)).toBe(expectedExcerpt);
  });
});

describe('formatRelativeTime at 2026-03-01T12:00:00Z', () => {
  it.each([
    ['2026-03-02T12:00:00Z', 'Just now'],
    ['2026-03-01T11:59:01Z', 'Just now'],
    ['2026-03-01T11:59:00Z', '1 minute ago'],
    ['2026-03-01T11:00:01Z', '59 minutes ago'],
    ['2026-03-01T09:00:00Z', '3 hours ago'],
    ['2026-02-28T12:00:00Z', '1 day ago'],
    ['2026-02-15T12:00:00Z', '2 weeks ago'],
    ['2025-12-01T12:00:00Z', '3 months ago'],
    ['2025-03-01T12:00:00Z', '1 year ago'],
  ])('formats %s as "%s"', (timestamp, expectedText) => {
    expect(formatRelativeTime(timestamp, Date.parse('2026-03-01T12:00:00Z'))).toBe(expectedText);
  });
});

describe('describeNoteSection', () => {
  it.each([
    ['V-1', 'Art. V, Sec. 1', 'Who may vote'],
    ['XX-9', 'Detached', 'Section XX-9 is no longer in the text'],
  ])('labels %s as "%s"', (sectionId, citation, caption) => {
    expect(describeNoteSection(fixtureConstitution, sectionId)).toEqual({ citation, caption });
  });
});
