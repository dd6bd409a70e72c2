import { formatShortCitation } from '@/services/citation/formatCitation';
import type { Constitution } from '@/types/content';

interface NoteSectionLabels {
  citation: string;
  caption: string;
}

/** A note is detached when the bundled content no longer has its section. */
export function describeNoteSection(
  { sectionsById }: Constitution,
  sectionId: string,
): NoteSectionLabels {
  const section = sectionsById.get(sectionId);
  return section
    ? { citation: formatShortCitation(section), caption: section.caption }
    : { citation: 'Detached', caption: `Section ${sectionId} is no longer in the text` };
}
