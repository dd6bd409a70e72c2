import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/services/theme/metrics';

import type { ShortcutItem } from './createResultItems';

interface ShortcutRowProps {
  item: ShortcutItem;
  onPress: () => void;
}

export function ShortcutRow({ item, onPress }: ShortcutRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      leading={<Icon icon={item.kind === 'citation' ? CornerDownRight : Tag} color="primary" />}
      hasChevron
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.primaryMuted }]}
    >
      <AppText variant="rowTitle" color="primary">
        {item.title}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {item.detail}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
});
