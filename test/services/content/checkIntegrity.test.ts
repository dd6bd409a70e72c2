import { checkIntegrity } from '@/services/content/checkIntegrity';

import { fixtureContent } from '../../fixtures/content';

it('accepts content whose counts agree, without counting the Preamble', () => {
  expect(checkIntegrity(fixtureContent)).toEqual([]);
});

it('reports a missing section in the total and in its Article', () => {
  const sections = fixtureContent.asset.sections.filter(({ id }) => id !== 'III-2');

  expect(
    checkIntegrity({ ...fixtureContent, asset: { ...fixtureContent.asset, sections } }),
  ).toEqual(['Expected 20 sections, found 19', 'Article "III" has sectionCount 3, found 2']);
});
