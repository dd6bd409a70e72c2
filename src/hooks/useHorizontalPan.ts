import {
  type PanGesture,
  type PanGestureConfig,
  usePanGesture,
} from 'react-native-gesture-handler';

function addScrollConfig(config: PanGestureConfig): PanGestureConfig & { touchAction: string } {
  // Gesture Handler 3.3 resets the detector's own `touchAction` prop on each config update.
  return { ...config, failOffsetY: [-12, 12], touchAction: 'pan-y' };
}

/** A pan that yields to vertical scrolling. Its callbacks need the `worklet` directive. */
export function useHorizontalPan(config: PanGestureConfig): PanGesture {
  return usePanGesture(addScrollConfig(config));
}
