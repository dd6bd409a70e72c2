import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { TEXT_VARIANT_STYLES } from '@/services/theme/typography';

export type AppTextInputProps = ComponentProps<typeof TextInput>;

export function AppTextInput({ style, ...props }: AppTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      disableFullscreenUI
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const { fontFamily, fontSize } = TEXT_VARIANT_STYLES.body;

const styles = StyleSheet.create({
  // The caret indicates focus.
  input: { flex: 1, minWidth: 0, fontFamily, fontSize, outlineWidth: 0, outlineStyle: 'solid' },
});
