import type { Section } from '@/types/content';
import type { SearchScope } from '@/types/search';

const ARTICLE_IDS_BY_SCOPE: Record<Exclude<SearchScope, 'all'>, ReadonlySet<string | null>> = {
  billOfRights: new Set(['III']),
  government: new Set(['VI', 'VII', 'VIII', 'IX', 'X']),
  rightsWelfare: new Set(['III', 'IV', 'V', 'XIII', 'XIV', 'XV']),
  economy: new Set(['XII']),
};

export function isSectionInScope(section: Section, scope: SearchScope): boolean {
  return scope === 'all' || ARTICLE_IDS_BY_SCOPE[scope].has(section.articleId);
}
