import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '@/hooks/useTheme';
import { APP_THEMES } from '@/services/theme/themes';
import type { ThemePreference } from '@/types/userData';

interface AppThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function AppThemeProvider({ preference, children }: AppThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemColorScheme : preference) === 'dark';
  const theme = isDark ? APP_THEMES.dark : APP_THEMES.light;
  const { background } = theme.colors;
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider
      value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
    >
      <ThemeContext value={theme}>{children}</ThemeContext>
    </ThemeProvider>
  );
}
