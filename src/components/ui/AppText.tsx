import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { TEXT_VARIANT_STYLES, type TextVariant } from '@/services/theme/typography';
import type { ColorName } from '@/types/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'screenTitle' ? MAX_TITLE_SCALE : undefined}
      {...props}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

/** A run inside an `AppText`, which inherits its style. */
export function TextSpan(props: TextProps): ReactNode {
  return <Text {...props} />;
}

/** The largest scale at which the longest word of a title fits a 320 pt screen. */
const MAX_TITLE_SCALE = 1.25;

const styles = StyleSheet.create({
  ...TEXT_VARIANT_STYLES,
  overline: { ...TEXT_VARIANT_STYLES.overline, textTransform: 'uppercase' },
});
