import { createContext } from 'react';

import type { Theme } from '@/types/theme';

import { useRequiredContext } from './useRequiredContext';

/** Holds the app theme, or the page tone's theme inside the Reader. */
export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
