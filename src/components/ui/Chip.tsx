import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, spacing } from '@/services/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 36;

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: LucideIcon;
  isFilled?: boolean;
}

export function Chip({ label, icon, isFilled = false, ...props }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isFilled ? 'onPrimary' : 'primary';
  const shapeColors = isFilled
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.border };
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.shape, shapeColors]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2 },
  shape: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: CHIP_HEIGHT / 2,
  },
  label: { flexShrink: 1 },
});
