import { getCrossReferenceHref } from '@/services/navigation/routes';

import { readBuiltConstitution } from '../../scripts/content/readBuiltConstitution';

const constitution = readBuiltConstitution();

it('opens each cross-reference that names a paragraph at that paragraph', () => {
  const pinpoints = constitution.sections
    .flatMap((section) => section.crossReferences)
    .map((reference) => getCrossReferenceHref(constitution, reference).params)
    .filter((params) => 'paragraphIndex' in params);

  expect(pinpoints).toEqual([
    { sectionId: 'IV-1', paragraphIndex: '3' },
    { sectionId: 'VI-26', paragraphIndex: '1' },
    { sectionId: 'VI-25', paragraphIndex: '3' },
    { sectionId: 'VI-5', paragraphIndex: '1' },
    { sectionId: 'VIII-15', paragraphIndex: '2' },
    { sectionId: 'XVI-11', paragraphIndex: '2' },
  ]);
});
