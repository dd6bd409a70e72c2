import type { Href } from 'expo-router';

import { lookUpCitation } from '@/services/citation/lookUpCitation';
import type { CitationTarget } from '@/types/citation';
import type { Constitution, CrossReference, Topic } from '@/types/content';
import type { ReaderParams } from '@/types/reader';

export function getReaderHref(sectionId: string, params?: Omit<ReaderParams, 'sectionId'>): Href {
  return { pathname: '/reader/[sectionId]', params: { sectionId, ...params } };
}

/** An Article that is one unnumbered section shares its id, and opens the Reader directly. */
export function getArticleHref({ sectionsById }: Constitution, articleId: string): Href {
  if (sectionsById.has(articleId)) return getReaderHref(articleId);
  return { pathname: '/article/[articleId]', params: { articleId } };
}

export function getPartHref(partId: string): Href {
  return { pathname: '/part/[partId]', params: { partId } };
}

export function getTopicSectionsHref(topicId: string): Href {
  return { pathname: '/topic/[topicId]', params: { topicId } };
}

/** A topic with one section opens the Reader directly. */
export function getTopicHref({ id, sectionIds }: Topic): Href {
  const [firstSectionId] = sectionIds;
  return firstSectionId && sectionIds.length === 1
    ? getReaderHref(firstSectionId)
    : getTopicSectionsHref(id);
}

export function getNoteEditorHref(sectionId: string): Href {
  return { pathname: '/note/[sectionId]', params: { sectionId } };
}

/** A note opens under its section's text; a detached note opens in the editor. */
export function getNoteHref({ sectionsById }: Constitution, sectionId: string): Href {
  return sectionsById.has(sectionId)
    ? getReaderHref(sectionId, { anchor: 'note' })
    : getNoteEditorHref(sectionId);
}

export function getCitationHref(constitution: Constitution, target: CitationTarget): Href {
  if (target.kind === 'article') return getArticleHref(constitution, target.id);
  if (target.kind === 'part') return getPartHref(target.id);
  if (target.paragraphIndex === null) return getReaderHref(target.id);
  return getReaderHref(target.id, { paragraphIndex: String(target.paragraphIndex) });
}

/** Opens the target section at the paragraph that the phrase names, if it names one. */
export function getCrossReferenceHref(
  constitution: Constitution,
  { phrase, targetId }: CrossReference,
): Href {
  const target = lookUpCitation(constitution, phrase).targets.find(({ id }) => id === targetId);
  return target ? getCitationHref(constitution, target) : getReaderHref(targetId);
}
