import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius } from '@/services/theme/metrics';

/** A virtualized list draws one card as several rows; only the outer rows have round corners. */
export interface CardEdges {
  isFirst?: boolean;
  isLast?: boolean;
}

export function getCardEdges(index: number, rowCount: number): CardEdges {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

export function Card({
  isFirst = true,
  isLast = true,
  style,
  ...props
}: CardEdges & ViewProps): ReactNode {
  const { colors } = useTheme();
  const cardColors = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View
      {...props}
      style={[styles.card, cardColors, isFirst && styles.first, isLast && styles.last, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
