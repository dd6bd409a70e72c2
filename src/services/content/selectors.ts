import type { Constitution, Section, Topic } from '@/types/content';

export function getPartSections({ sections }: Constitution, partId: string): Section[] {
  return sections.filter((section) => section.partId === partId);
}

export function getTopicSections({ sectionsById }: Constitution, topic: Topic): Section[] {
  return topic.sectionIds.flatMap((sectionId) => sectionsById.get(sectionId) ?? []);
}

/** Topics that the section governs come first; a topic with more aliases is a more common one. */
export function getSectionTopics({ topics }: Constitution, sectionId: string): Topic[] {
  const getRank = (topic: Topic): number => (topic.sectionIds[0] === sectionId ? 0 : 1);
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
