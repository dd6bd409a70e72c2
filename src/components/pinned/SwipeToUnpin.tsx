import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useHorizontalPan } from '@/hooks/useHorizontalPan';
import { MOTION_TIMING } from '@/hooks/usePresence';
import { useTheme } from '@/hooks/useTheme';
import { isSwipeComplete } from '@/services/gestures/isSwipeComplete';
import { spacing } from '@/services/theme/metrics';

interface SwipeToUnpinProps {
  sectionId: string;
  onUnpin: () => Promise<void>;
  children: ReactNode;
}

export function SwipeToUnpin({ sectionId, onUnpin, children }: SwipeToUnpinProps): ReactNode {
  const { colors } = useTheme();
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  // Transparent at rest, or the colour would show along the card's anti-aliased corners.
  const revealStyle = useAnimatedStyle(() => ({ opacity: offsetX.get() < 0 ? 1 : 0 }));

  function completeSwipe(): void {
    // After a failed write the row stays in the list, so its offset is reset.
    void onUnpin().then(() => offsetX.set(0));
  }

  const swipeGesture = useHorizontalPan({
    testID: `unpin-${sectionId}`,
    activeOffsetX: -16,
    onUpdate: (event) => {
      'worklet';
      offsetX.set(Math.min(0, event.translationX));
    },
    onDeactivate: (event) => {
      'worklet';
      if (!event.canceled && isSwipeComplete(-event.translationX, -event.velocityX)) {
        scheduleOnRN(completeSwipe);
      } else {
        offsetX.set(withTiming(0, MOTION_TIMING));
      }
    },
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false}>
        <Animated.View
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            styles.background,
            { backgroundColor: colors.danger },
            revealStyle,
          ]}
        >
          <View style={styles.label}>
            <Icon icon={PinOff} color="onDanger" />
            <AppText variant="label" color="onDanger">
              Unpin
            </AppText>
          </View>
        </Animated.View>
        <Animated.View style={[{ backgroundColor: colors.surface }, slideStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  background: { alignItems: 'flex-end', justifyContent: 'center' },
  label: { alignItems: 'center', gap: 2, paddingHorizontal: spacing.xl },
});
