import type { LoadedContent } from '@/types/content';

/** 305 numbered sections plus the unnumbered Article I. */
export const CONSTITUTION_SECTION_COUNT = 306;

/** Returns one message for each section count that disagrees with the content. */
export function checkIntegrity({ asset, expectedSectionCount }: LoadedContent): string[] {
  const errors: string[] = [];
  const articleSections = asset.sections.filter((section) => section.articleId !== null);
  if (articleSections.length !== expectedSectionCount) {
    errors.push(`Expected ${expectedSectionCount} sections, found ${articleSections.length}`);
  }
  for (const { id, sectionCount } of asset.articles) {
    const actualCount = articleSections.filter((section) => section.articleId === id).length;
    if (actualCount !== sectionCount) {
      errors.push(`Article "${id}" has sectionCount ${sectionCount}, found ${actualCount}`);
    }
  }
  return errors;
}
