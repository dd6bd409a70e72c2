import { useIsFocused } from 'expo-router';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { ToastContentContext, useToast } from '@/hooks/useToast';
import { columnStyle, MIN_TOUCH_TARGET, radius, spacing } from '@/services/theme/metrics';

import { AppText } from './AppText';
import { TextButton } from './Button';
import { Fade } from './Fade';

interface ToastProps {
  /** Height of the screen's bottom controls, which the toast must clear. */
  bottomOffset: number;
}

/** Shows the current toast on the focused screen, because a native modal covers the root view. */
export function Toast({ bottomOffset }: ToastProps): ReactNode {
  const { colors } = useTheme();
  const { hideToast } = useToast();
  const isFocused = useIsFocused();
  const currentContent = use(ToastContentContext);
  // Outlives `currentContent` for the duration of the fade.
  const [content, setContent] = useState(currentContent);
  if (currentContent && currentContent !== content) setContent(currentContent);
  if (!isFocused) return null;

  function runAction(): void {
    hideToast();
    content?.action?.onPress();
  }

  return (
    <View
      style={[
        styles.container,
        !content?.action && styles.passive,
        { bottom: bottomOffset + spacing.md },
      ]}
    >
      <Fade isVisible={currentContent !== null}>
        <View
          role="status"
          style={[
            styles.toast,
            { backgroundColor: colors.toast, boxShadow: `0 2px 10px ${colors.scrim}` },
            !content?.action && styles.passive,
          ]}
        >
          <AppText color="onToast" style={styles.message}>
            {content?.message}
          </AppText>
          {content?.action && (
            <TextButton label={content.action.label} color="toastAction" onPress={runAction} />
          )}
        </View>
      </Fade>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...columnStyle,
    position: 'absolute',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
