import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 310;
const MIN_REGULAR_HEIGHT = 480;

interface WindowSizeClass {
  /** Scaled text leaves less room across than a 320 pt phone has at the default size. */
  isNarrow: boolean;
  /** A phone in landscape. */
  isShort: boolean;
}

export function useWindowSizeClass(): WindowSizeClass {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}
