import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/services/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  message: string;
  isWarning?: boolean;
}

export function Notice({ message, isWarning = false }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={isWarning ? TriangleAlert : Info} color={isWarning ? 'danger' : 'accent'} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
});
