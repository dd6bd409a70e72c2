import { createContext } from 'react';
import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isSwipeComplete } from '@/services/gestures/isSwipeComplete';

import { MOTION_TIMING } from './usePresence';
import { useRequiredContext } from './useRequiredContext';

interface SheetState {
  progress: SharedValue<number>;
  height: SharedValue<number>;
  onClose: () => void;
}

export const SheetContext = createContext<SheetState | null>(null);

export function useSheetDrag(): PanGesture {
  const { progress, height, onClose } = useRequiredContext(SheetContext, 'SheetContext');
  return usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: 10,
    failOffsetX: [-20, 20],
    onUpdate: (event) => {
      'worklet';
      progress.set(1 - Math.max(0, event.translationY) / height.get());
    },
    onDeactivate: (event) => {
      'worklet';
      if (!event.canceled && isSwipeComplete(event.translationY, event.velocityY)) {
        scheduleOnRN(onClose);
      } else {
        progress.set(withTiming(1, MOTION_TIMING));
      }
    },
  });
}
