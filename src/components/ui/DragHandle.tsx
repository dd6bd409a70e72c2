import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/services/theme/metrics';

export function DragHandle(): ReactNode {
  const { colors } = useTheme();
  return <View testID="drag-handle" style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    marginVertical: spacing.sm,
  },
});
