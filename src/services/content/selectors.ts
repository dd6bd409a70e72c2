import type { Constitution, Section, Topic } from '@/types/content';

export function getPartSections({ sections }: Constitution, partId: string): Section[] {
  return sections.filter((section) => section.partId === partId);
}

export function getTopicSections({ sectionsById }: Constitution, topic: Topic): Section[] {
  return topic.sectionIds.flatMap((sectionId) => sectionsById.get(sectionId) ?? []);
}

/**
 * Topics that the caption names come first, then the others that the section governs. Within a
 * rank, a topic with more aliases is taken to be more commonly sought.
 */
export function getSectionTopics(
  { topics, sectionsById }: Constitution,
  sectionId: string,
): Topic[] {
  const caption = sectionsById.get(sectionId)?.caption.toLowerCase() ?? '';
  const getRank = (topic: Topic): number => {
    if (topic.sectionIds[0] !== sectionId) return 2;
    return caption.includes(topic.label.toLowerCase()) ? 0 : 1;
  };
  return topics
    .filter((topic) => topic.sectionIds.includes(sectionId))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || second.aliases.length - first.aliases.length,
    );
}

/** Adds its section to each record, and omits records whose `sectionId` is unknown. */
export function joinSections<Item extends { sectionId: string }>(
  { sectionsById }: Constitution,
  records: readonly Item[],
): (Item & { section: Section })[] {
  return records.flatMap((record) => {
    const section = sectionsById.get(record.sectionId);
    return section ? { ...record, section } : [];
  });
}
