import type { ColorScheme, Theme } from '@/types/theme';
import type { PageTone } from '@/types/userData';

import tokens from './tokens.json';

function createAppTheme(colorScheme: ColorScheme): Theme {
  return {
    colorScheme,
    statusBarStyle: colorScheme === 'dark' ? 'light' : 'dark',
    colors: { ...tokens.themes[colorScheme], ...tokens.overlay },
  };
}

/** Maps a page tone onto the app theme's colour names, so shared components work in the Reader. */
function createPageTheme(pageTone: PageTone, colorScheme: ColorScheme): Theme {
  const toneColors = tokens.pageTones[pageTone];
  const appTheme = createAppTheme(colorScheme);
  return {
    ...appTheme,
    colors: {
      ...appTheme.colors,
      ...toneColors,
      surface: toneColors.background,
      surfaceMuted: toneColors.surface,
      primaryMuted: toneColors.surface,
    },
  };
}

export const APP_THEMES: Record<ColorScheme, Theme> = {
  light: createAppTheme('light'),
  dark: createAppTheme('dark'),
};

export const PAGE_THEMES: Record<PageTone, Theme> = {
  paper: createPageTheme('paper', 'light'),
  sepia: createPageTheme('sepia', 'light'),
  night: createPageTheme('night', 'dark'),
};
