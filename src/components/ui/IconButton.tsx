import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/services/theme/metrics';

import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends IconProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  ...iconProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon size={22} {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
