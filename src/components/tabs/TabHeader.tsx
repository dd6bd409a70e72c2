import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeading } from '@/components/ui/ScreenHeading';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { spacing } from '@/services/theme/metrics';

interface TabHeaderProps {
  title: string;
  /** The control that stays above the tab's list. */
  children: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  const { isShort } = useWindowSizeClass();
  return (
    <View style={[styles.header, isShort ? styles.singleRow : styles.twoRows]}>
      <ScreenHeading title={title} />
      <View style={isShort && styles.inlineControl}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  twoRows: { paddingBottom: spacing.sm },
  singleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  inlineControl: { flex: 1 },
});
