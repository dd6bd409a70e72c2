import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePresence } from '@/hooks/usePresence';
import { SheetContext, useSheetDrag } from '@/hooks/useSheetDrag';
import { useTheme } from '@/hooks/useTheme';
import { columnStyle, radius, spacing } from '@/services/theme/metrics';

import { DragHandle } from './DragHandle';
import { ModalLayer, type ModalProps } from './ModalLayer';

interface BottomSheetProps extends ModalProps {
  isFullHeight?: boolean;
}

/** Mounts its children only while open. They start with a `SheetHeader`. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { isMounted, progress } = usePresence(props.isOpen);
  return isMounted && <SheetPanel {...props} progress={progress} />;
}

interface SheetPanelProps extends BottomSheetProps {
  progress: SharedValue<number>;
}

function SheetPanel({ isFullHeight, children, ...layerProps }: SheetPanelProps): ReactNode {
  const { progress, onClose } = layerProps;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const height = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height.get() }],
  }));

  return (
    <ModalLayer {...layerProps}>
      <View style={[styles.container, { paddingTop: insets.top + spacing.md }]}>
        <Animated.View
          onLayout={(event) => height.set(event.nativeEvent.layout.height)}
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { backgroundColor: colors.surface, boxShadow: `0 0 0 1px ${colors.border}` },
            slideStyle,
          ]}
        >
          <SheetContext value={{ progress, height, onClose }}>{children}</SheetContext>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

/** The region of a sheet in which a downward drag closes it. */
export function SheetHeader({ children }: PropsWithChildren): ReactNode {
  const dragGesture = useSheetDrag();
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <DragHandle />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...columnStyle,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  fullHeight: { flex: 1 },
});
