import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { scrollContentStyle, spacing } from '@/services/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const BADGE_SIZE = 64;

export interface EmptyStateProps {
  header?: ReactNode;
  icon: LucideIcon;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ header, icon, title, message, action }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {header}
      <View style={styles.topSpacer} />
      <View style={[styles.badge, { backgroundColor: colors.primaryMuted }]}>
        <Icon icon={icon} color="primary" size={28} />
      </View>
      <AppText role="heading" variant="subheading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textMuted" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {action && <Button {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...scrollContentStyle, flexGrow: 1, alignItems: 'center', gap: spacing.sm },
  topSpacer: { flexGrow: 1, minHeight: spacing.sm, maxHeight: 80 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  text: { textAlign: 'center', maxWidth: 340 },
  message: { marginBottom: spacing.md },
});
