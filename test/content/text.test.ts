import expectedChecksums from './section-checksums.json';
import { computeSha256 } from '../../scripts/content/obtainSource';
import { readBuiltConstitution } from '../../scripts/content/readBuiltConstitution';

const constitution = readBuiltConstitution();
const { articles, parts, sections, sectionsById, partsById } = constitution;

it('matches the checksum of all 307 texts, in document order', () => {
  const checksums = sections.map((section) => [section.id, computeSha256(section.text)]);
  expect(checksums).toEqual(Object.entries(expectedChecksums));
});

it('passes the integrity check', () => {
  expect(constitution.integrityErrors).toEqual([]);
});

it('has the section count of each Article', () => {
  expect(articles.map((article) => article.sectionCount)).toEqual([
    1, 28, 22, 5, 2, 32, 23, 16, 31, 21, 18, 22, 19, 19, 4, 12, 4, 27,
  ]);
});

it('has 20 parts', () => {
  expect(parts).toHaveLength(20);
});

it('applies the errata to part headings', () => {
  expect(partsById.get('IX-D').title).toBe('The Commission on Audit');
  expect(partsById.get('X-P2').title).toBe('Autonomous Regions');
});

it('assigns no part to the sections before the first heading of Article XIII', () => {
  const partIds = ['XIII-1', 'XIII-2', 'XIII-3'].map((id) => sectionsById.get(id).partId);
  expect(partIds).toEqual([null, null, 'XIII-P1']);
});

it('preserves every word when splitting sentences', () => {
  for (const { sentences, text } of sections) {
    expect(sentences.join(' ')).toBe(text.replaceAll('\n\n', ' '));
  }
});

it('ends no sentence at the abbreviation "No."', () => {
  const sentences = sections.flatMap((section) => section.sentences);
  expect(sentences.filter((sentence) => sentence.endsWith(' No.'))).toEqual([]);
});

it('ends a sentence at the closing quotation mark in VII-5', () => {
  expect(sectionsById.get('VII-5').sentences.at(-2)).toMatch(/God\.”$/);
});

it('has 14 cross-references', () => {
  expect(sections.flatMap((section) => section.crossReferences)).toHaveLength(14);
});

it('has 21 edition variants', () => {
  expect(sections.flatMap((section) => section.editionVariants)).toHaveLength(21);
});

it('has a distinct caption for each section', () => {
  expect(new Set(sections.map((section) => section.caption)).size).toBe(307);
});
