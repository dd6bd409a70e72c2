import { getCitationHref, getNoteHref, getTopicHref } from '@/services/navigation/routes';

import { fixtureConstitution } from '../../fixtures/content';

const READER_PATHNAME = '/reader/[sectionId]';

it.each([
  [{ kind: 'article', id: 'V' }, '/article/[articleId]', { articleId: 'V' }],
  [{ kind: 'article', id: 'I' }, READER_PATHNAME, { sectionId: 'I' }],
  [{ kind: 'part', id: 'IX-C' }, '/part/[partId]', { partId: 'IX-C' }],
  [{ kind: 'section', id: 'V-1', paragraphIndex: null }, READER_PATHNAME, { sectionId: 'V-1' }],
  [
    { kind: 'section', id: 'III-3', paragraphIndex: 0 },
    READER_PATHNAME,
    { sectionId: 'III-3', paragraphIndex: '0' },
  ],
] as const)('routes the citation target %j to %s', (target, pathname, params) => {
  expect(getCitationHref(fixtureConstitution, target)).toEqual({ pathname, params });
});

it.each([
  ['suffrage', READER_PATHNAME, { sectionId: 'V-1' }],
  ['privacy', '/topic/[topicId]', { topicId: 'privacy' }],
])('routes the topic "%s" to %s', (topicId, pathname, params) => {
  expect(getTopicHref(fixtureConstitution.topicsById.get(topicId)!)).toEqual({ pathname, params });
});

it.each([
  ['V-1', READER_PATHNAME, { sectionId: 'V-1', anchor: 'note' }],
  ['XX-9', '/note/[sectionId]', { sectionId: 'XX-9' }],
])('routes the note of %s to %s', (sectionId, pathname, params) => {
  expect(getNoteHref(fixtureConstitution, sectionId)).toEqual({ pathname, params });
});
