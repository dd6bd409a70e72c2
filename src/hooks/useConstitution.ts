import { createContext } from 'react';

import type { Constitution } from '@/types/content';

import { useRequiredContext } from './useRequiredContext';

export const ConstitutionContext = createContext<Constitution | null>(null);

export function useConstitution(): Constitution {
  return useRequiredContext(ConstitutionContext, 'ConstitutionContext');
}
