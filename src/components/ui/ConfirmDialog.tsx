import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ConfirmationRequest } from '@/hooks/useConfirmation';
import { useAnnouncement } from '@/hooks/useScreenReader';
import { useTheme } from '@/hooks/useTheme';
import { radius, spacing } from '@/services/theme/metrics';

import { AppText } from './AppText';
import { Button, TextButton } from './Button';
import { ModalLayer } from './ModalLayer';

interface ConfirmDialogProps {
  request: ConfirmationRequest;
  isOpen: boolean;
  progress: SharedValue<number>;
  onClose: () => void;
}

export function ConfirmDialog({
  request,
  isOpen,
  progress,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useAnnouncement(request.title);

  function confirmRequest(): void {
    onClose();
    request.onConfirm();
  }

  return (
    <ModalLayer label={request.title} isOpen={isOpen} onClose={onClose} progress={progress}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View
          style={[
            styles.dialog,
            { backgroundColor: colors.surface, borderColor: colors.border },
            fadeStyle,
          ]}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="subheading">
              {request.title}
            </AppText>
            <AppText color="textMuted">{request.message}</AppText>
            <View style={styles.actions}>
              <TextButton label={request.cancelLabel ?? 'Cancel'} onPress={onClose} />
              <Button isDestructive label={request.confirmLabel} onPress={confirmRequest} />
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  content: { padding: spacing.xl, gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 20,
    marginTop: spacing.md,
  },
});
