import {
  getPartSections,
  getSectionTopics,
  getTopicSections,
  joinSections,
} from '@/services/content/selectors';

import { fixtureConstitution } from '../../fixtures/content';

function createTopic(id: string, sectionIds: string[], aliases: string[] = []) {
  return { id, label: id, letter: 'A', sectionIds, aliases };
}

function getIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}

it('selects the sections of a part', () => {
  expect(getIds(getPartSections(fixtureConstitution, 'IX-C'))).toEqual(['IX-C-1', 'IX-C-2']);
});

it('selects the sections of a topic in the order of its sectionIds', () => {
  const topic = createTopic('boats', ['X-1', 'PRE']);

  expect(getIds(getTopicSections(fixtureConstitution, topic))).toEqual(['X-1', 'PRE']);
});

it('orders the topics of a section by whether it governs them, then by alias count', () => {
  const topics = [
    createTopic('secondary', ['I', 'X-1'], ['one', 'two']),
    createTopic('unrelated', ['I']),
    createTopic('governed', ['X-1']),
    createTopic('governed-with-alias', ['X-1'], ['one']),
  ];

  expect(getIds(getSectionTopics({ ...fixtureConstitution, topics }, 'X-1'))).toEqual([
    'governed-with-alias',
    'governed',
    'secondary',
  ]);
});

it('joins records to their sections and omits an unknown sectionId', () => {
  const items = joinSections(fixtureConstitution, [{ sectionId: 'XX-9' }, { sectionId: 'V-1' }]);

  expect(items).toMatchObject([{ sectionId: 'V-1', section: { caption: 'Who may vote' } }]);
});
