import { createSearchIndex } from '@/services/search/createSearchIndex';

import { createTopics } from '../../../scripts/content/createTopics';
import { splitSentences } from '../../../scripts/content/splitSentences';
import { fixtureConstitution } from '../../fixtures/content';

export const fixtureIndex = createSearchIndex(fixtureConstitution);

/** An index with one section for each of `texts`, and no topics. */
export function createTextIndex(texts) {
  const sections = texts.map((text, position) => ({
    ...fixtureConstitution.sections[position],
    text,
    sentences: splitSentences(text),
  }));
  return createSearchIndex({ ...fixtureConstitution, sections, topics: [] });
}

/** An index of the fixture with `topicEntries` added to its topics. */
export function createTopicIndex(topicEntries) {
  const topics = createTopics([...fixtureConstitution.topics, ...topicEntries]);
  return createSearchIndex({ ...fixtureConstitution, topics });
}

export function createNote(sectionId, body, updatedAt = '2026-01-01T00:00:00.000Z') {
  return { id: sectionId, sectionId, body, createdAt: updatedAt, updatedAt };
}

export function listHighlightedTexts({ text, highlights }) {
  return highlights.map(({ start, end }) => text.slice(start, end));
}

export function listSectionIds(matches) {
  return matches.map((match) => match.section.id);
}
