import type { SearchScope } from '@/types/search';

export const SCOPE_LABELS: Record<SearchScope, string> = {
  all: 'All',
  billOfRights: 'Bill of Rights',
  government: 'Government',
  rightsWelfare: 'Rights and welfare',
  economy: 'Economy',
};
