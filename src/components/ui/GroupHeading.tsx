import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/services/theme/metrics';

import { AppText, type AppTextProps } from './AppText';

interface GroupHeadingProps extends AppTextProps {
  /** The first group needs no gap above it. */
  isFirst?: boolean;
}

export function GroupHeading({ isFirst, style, ...props }: GroupHeadingProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="accent"
      {...props}
      style={[styles.heading, !isFirst && styles.gap, style]}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  gap: { paddingTop: 20 },
});
