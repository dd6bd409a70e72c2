import { parseParagraphs } from '@/services/content/parseParagraphs';
import { getInitialTarget } from '@/services/reader/getInitialTarget';

const paragraphs = parseParagraphs('0123456789\n\n0123456789\n\n0123456789');

it('locates the first match by its share of the paragraph', () => {
  const highlights = [
    { start: 17, end: 19 },
    { start: 25, end: 27 },
  ];

  expect(getInitialTarget({ sectionId: 'I' }, paragraphs, highlights)).toMatchObject({
    paragraphIndex: 1,
    paragraphFraction: 0.5,
  });
});

it.each([
  [{}, { scrollFraction: 0 }],
  [{ scrollFraction: '0.6' }, { scrollFraction: 0.6 }],
  [{ scrollFraction: '7' }, { scrollFraction: 1 }],
  [{ scrollFraction: 'half' }, { scrollFraction: 0 }],
  [{ paragraphIndex: '1' }, { paragraphIndex: 1, paragraphFraction: 0 }],
  [{ paragraphIndex: '3' }, { scrollFraction: 0 }],
  [{ paragraphIndex: '-1' }, { scrollFraction: 0 }],
  [{ anchor: 'note' }, { paragraphIndex: 2, paragraphFraction: 1 }],
] as const)('maps the params %j to %j', (params, expectedTarget) => {
  expect(getInitialTarget({ sectionId: 'I', ...params }, paragraphs, [])).toMatchObject(
    expectedTarget,
  );
});
