import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/services/theme/metrics';

import { AppText } from './AppText';

interface ScreenHeadingProps {
  overline?: string;
  title: string;
  subtitle?: string;
  subtitleVariant?: 'body' | 'secondary';
}

export function ScreenHeading({
  overline,
  title,
  subtitle,
  subtitleVariant = 'secondary',
}: ScreenHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      {overline !== undefined && (
        <AppText variant="overline" color="accent" style={styles.overline}>
          {overline}
        </AppText>
      )}
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant={subtitleVariant} color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
  overline: { marginBottom: spacing.xs },
});
