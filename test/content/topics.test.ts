import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readBuiltConstitution } from '../../scripts/content/readBuiltConstitution';

const TOPICS_DIRECTORY = 'content/topics';

const { sections, sectionsById, topics } = readBuiltConstitution();

function getSectionIds(topicLabel) {
  return topics.find(({ label }) => label === topicLabel).sectionIds;
}

it('has at least 700 topics', () => {
  expect(topics.length).toBeGreaterThanOrEqual(700);
});

it.each(readdirSync(TOPICS_DIRECTORY))(
  'limits %s to topics that its Article governs',
  (fileName) => {
    const fileTopics = JSON.parse(readFileSync(path.join(TOPICS_DIRECTORY, fileName), 'utf8'));
    const misfiledTopics = fileTopics.filter(({ sectionIds }) => {
      const { articleId, id } = sectionsById.get(sectionIds[0]);
      return `${articleId ?? id}.json` !== fileName;
    });
    expect(misfiledTopics).toEqual([]);
  },
);

it.each([
  ['Double jeopardy', 'III-21'],
  ['Miranda rights', 'III-12'],
  ['Suffrage', 'V-1'],
  ['Midnight appointments', 'VII-15'],
  ['Writ of amparo', 'VIII-5'],
  ['Regalian doctrine', 'XII-2'],
])('starts the sections of "%s" with %s', (topicLabel, expectedId) => {
  expect(getSectionIds(topicLabel)[0]).toBe(expectedId);
});

it('lists exactly the sections that have "two-thirds" under "Two-thirds votes"', () => {
  const expectedIds = sections.filter(({ text }) => /two-thirds/i.test(text)).map(({ id }) => id);
  expect(expectedIds).toHaveLength(8);
  expect(new Set(getSectionIds('Two-thirds votes'))).toEqual(new Set(expectedIds));
});
