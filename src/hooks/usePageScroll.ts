import { type ComponentRef, type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import {
  getScrollFraction,
  getTargetAtOffset,
  getTargetOffset,
  isLayoutComplete,
} from '@/services/reader/scrollGeometry';
import type { ControlHeights, PageLayout, ScrollTarget } from '@/types/reader';

import { useTimeout } from './useTimeout';

/** Continuous downward travel, in points, that counts as the user scrolling down. */
const SCROLL_DOWN_DISTANCE = 16;
/** Native offsets and sizes are rounded to whole pixels. */
const ROUNDING_TOLERANCE = 1;

type Measurements = Omit<PageLayout, keyof ControlHeights>;

interface PageScrollOptions {
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  controlHeights: ControlHeights;
  paragraphCount: number;
  initialTarget: ScrollTarget;
  onProgress: (scrollFraction: number, isAtTop: boolean) => void;
  onUserScrollDown: () => void;
}

interface PageScroll {
  scrollViewProps: ScrollViewProps;
  measureHeading: (event: LayoutChangeEvent) => void;
  measureParagraph: (paragraphIndex: number, event: LayoutChangeEvent) => void;
}

/**
 * Keeps a target in view through every layout change: first `initialTarget`, then the text that
 * the user scrolled to. All state is in refs, so scrolling renders nothing.
 */
export function usePageScroll(options: PageScrollOptions): PageScroll {
  const {
    scrollViewRef,
    controlHeights,
    paragraphCount,
    initialTarget,
    onProgress,
    onUserScrollDown,
  } = options;
  const targetRef = useRef(initialTarget);
  const offsetRef = useRef(0);
  const previousLayoutRef = useRef<PageLayout>(null);
  const isLayoutChangingRef = useRef(false);
  const { startTimeout, cancelTimeout } = useTimeout(0);
  const downwardDistanceRef = useRef(0);
  const measurementsRef = useRef<Measurements>({
    viewportHeight: 0,
    contentHeight: 0,
    headingHeight: 0,
    paragraphHeights: Array.from({ length: paragraphCount }, () => 0),
  });

  function scrollToTarget(): void {
    isLayoutChangingRef.current = false;
    const layout = { ...measurementsRef.current, ...controlHeights };
    if (!isLayoutComplete(layout)) return;
    const previousLayout = previousLayoutRef.current;
    // After a reflow, a restored fraction would point at different text.
    if (previousLayout && !shallow(previousLayout.paragraphHeights, layout.paragraphHeights)) {
      targetRef.current = getTargetAtOffset(previousLayout, offsetRef.current);
    }
    previousLayoutRef.current = layout;
    offsetRef.current = getTargetOffset(layout, targetRef.current);
    scrollViewRef.current?.scrollTo({ y: offsetRef.current, animated: false });
    onProgress(getScrollFraction(layout, offsetRef.current), offsetRef.current === 0);
  }

  function updateMeasurements(changes: Partial<Measurements>): void {
    measurementsRef.current = { ...measurementsRef.current, ...changes };
    // One layout pass reports each view separately, and can precede the native mount. Scrolling
    // once afterwards avoids intermediate offsets, which would be read as the user's scrolling.
    isLayoutChangingRef.current = true;
    cancelTimeout();
    startTimeout(scrollToTarget);
  }

  function handleScroll(reportedOffset: number, contentHeight: number): void {
    const layout = { ...measurementsRef.current, ...controlHeights };
    // The rebound from an overscroll at the top moves downward, but is not a downward scroll.
    const offset = Math.max(0, reportedOffset);
    const distance = offset - offsetRef.current;
    const isFromScrollTo = Math.abs(distance) <= ROUNDING_TOLERANCE;
    const isFromResize =
      isLayoutChangingRef.current ||
      Math.abs(contentHeight - layout.contentHeight) > ROUNDING_TOLERANCE;
    if (isFromScrollTo || isFromResize || !isLayoutComplete(layout)) return;

    offsetRef.current = offset;
    targetRef.current = getTargetAtOffset(layout, offset);
    downwardDistanceRef.current = distance > 0 ? downwardDistanceRef.current + distance : 0;
    if (downwardDistanceRef.current >= SCROLL_DOWN_DISTANCE) {
      downwardDistanceRef.current = 0;
      onUserScrollDown();
    }
    onProgress(getScrollFraction(layout, offset), offset === 0);
  }

  return {
    scrollViewProps: {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        handleScroll(nativeEvent.contentOffset.y, nativeEvent.contentSize.height),
      onLayout: (event) => updateMeasurements({ viewportHeight: event.nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMeasurements({ contentHeight }),
    },
    measureHeading: (event) =>
      updateMeasurements({ headingHeight: event.nativeEvent.layout.height }),
    measureParagraph: (paragraphIndex, event) => {
      const paragraphHeights = [...measurementsRef.current.paragraphHeights];
      paragraphHeights[paragraphIndex] = event.nativeEvent.layout.height;
      updateMeasurements({ paragraphHeights });
    },
  };
}
