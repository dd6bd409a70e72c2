import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { MIN_TOUCH_TARGET, spacing } from '@/services/theme/metrics';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends TouchableProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** Omitted when scaled text needs the row's whole width. */
function Chevron(): ReactNode {
  const { isNarrow } = useWindowSizeClass();
  return !isNarrow && <Icon icon={ChevronRight} color="textMuted" size={18} />;
}

/** A pressable list row. `children` are its lines of text. */
export function Row({
  leading,
  trailing,
  hasChevron,
  children,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {leading}
      <View style={styles.lines}>{children}</View>
      {trailing}
      {hasChevron && <Chevron />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1 },
});
