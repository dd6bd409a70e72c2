import { useEffect } from 'react';
import { type PanGesture, type PanGestureEvent, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type SliderDrag, startSliderDrag, updateSliderDrag } from '@/services/reader/sliderDrag';

export interface SliderCallbacks {
  /** Receives each new target position during a drag, and null when the drag ends. */
  onDrag: (position: number | null) => void;
  onRelease: (position: number) => void;
}

interface SliderGestureOptions extends SliderCallbacks {
  position: number;
  maxPosition: number;
  trackWidth: number;
  /** Distance from the touch area's left edge to the track's. */
  trackInset: number;
}

interface SliderGesture {
  gesture: PanGesture;
  thumbPosition: SharedValue<number>;
}

/** Tracks the finger on the UI thread, where a busy JavaScript thread cannot distort its speed. */
export function useSliderGesture(options: SliderGestureOptions): SliderGesture {
  const { position, maxPosition, trackWidth, trackInset, onDrag, onRelease } = options;
  const track = { width: trackWidth, maxPosition };
  const thumbPosition = useSharedValue(position);
  const drag = useSharedValue<SliderDrag>({ position, samples: [] });

  useEffect(() => {
    thumbPosition.set(position);
  }, [position, thumbPosition]);

  function moveThumb(event: PanGestureEvent): void {
    'worklet';
    const nextDrag = updateSliderDrag(track, drag.get(), {
      x: event.x - trackInset,
      timeMs: Date.now(),
    });
    drag.set(nextDrag);
    thumbPosition.set(Math.round(nextDrag.position));
    scheduleOnRN(onDrag, thumbPosition.get());
  }

  const gesture = usePanGesture({
    testID: 'section-slider',
    activeOffsetX: [-5, 5],
    failOffsetY: [-8, 8],
    onBegin: (event) => {
      'worklet';
      drag.set(startSliderDrag(track, position, { x: event.x - trackInset, timeMs: Date.now() }));
    },
    onActivate: moveThumb,
    onUpdate: moveThumb,
    onDeactivate: (event) => {
      'worklet';
      scheduleOnRN(onDrag, null);
      if (event.canceled) thumbPosition.set(position);
      else scheduleOnRN(onRelease, thumbPosition.get());
    },
  });

  return { gesture, thumbPosition };
}
