import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useBackButton } from '@/hooks/useBackButton';
import { useTheme } from '@/hooks/useTheme';

import { DoubleTapBlocker } from './DoubleTapBlocker';

export interface ModalProps {
  label: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

interface ModalLayerProps extends ModalProps {
  progress: SharedValue<number>;
}

/** The scrim and dismissal behaviour that sheets and dialogs share. */
export function ModalLayer({
  label,
  isOpen,
  onClose,
  progress,
  children,
}: ModalLayerProps): ReactNode {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackButton(isOpen, onClose);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="scrim"
          onPress={onClose}
          style={styles.scrim}
        />
      </Animated.View>
      {children}
      <DoubleTapBlocker key={isOpen ? 'opening' : 'closing'} />
    </View>
  );
}

interface ModalBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides the content behind a `ModalLayer` from screen readers; a phone ignores `aria-modal`. */
export function ModalBackground({ isCovered, children }: ModalBackgroundProps): ReactNode {
  // Without `collapsable={false}`, a change of `aria-hidden` re-parents the native children.
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  scrim: { flex: 1 },
  background: { flex: 1 },
});
