import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/services/theme/metrics';
import type { TextVariant } from '@/services/theme/typography';
import type { ColorName } from '@/types/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BaseButtonProps {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends BaseButtonProps {
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function Button({ label, onPress, isDestructive, isDisabled }: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isDestructive ? colors.danger : colors.primary;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles.filled, { backgroundColor }]}
    >
      <AppText
        variant="rowTitle"
        color={isDestructive ? 'onDanger' : 'onPrimary'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface TextButtonProps extends BaseButtonProps {
  color?: ColorName;
  variant?: TextVariant;
  icon?: LucideIcon;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  variant = 'rowTitle',
  icon,
}: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  filled: { borderRadius: radius.control, paddingHorizontal: 20, paddingVertical: spacing.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
