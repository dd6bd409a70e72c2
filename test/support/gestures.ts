import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, TRANSITION_DURATION_MS } from './events';

type PanEvent = Partial<
  Record<'x' | 'y' | 'translationX' | 'translationY' | 'velocityX' | 'velocityY', number>
>;

const FRAME_DURATION_MS = 16;
const INITIAL_EVENT = { x: 0, y: 0, translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };

/** Starts a touch. Activation thresholds are native, so here the first move always activates. */
export async function beginPan(testId: string, startEvent: PanEvent = {}) {
  const controller = createGestureController(testId);
  let event = { ...INITIAL_EVENT, ...startEvent };
  let isActive = false;

  async function emitEvent(phase: keyof typeof controller, durationMs: number) {
    await act(() => controller[phase](event));
    await advanceTime(durationMs);
  }

  await emitEvent('begin', 0);
  return {
    async moveTouch(changes: PanEvent, durationMs = FRAME_DURATION_MS) {
      await advanceTime(durationMs);
      event = { ...event, ...changes };
      if (!isActive) await emitEvent('activate', 0);
      isActive = true;
      await emitEvent('update', 0);
    },
    releaseTouch: () => emitEvent(isActive ? 'end' : 'fail', TRANSITION_DURATION_MS),
    cancelTouch: () => emitEvent('cancel', TRANSITION_DURATION_MS),
  };
}

export async function performSwipe(testId: string, endEvent: PanEvent) {
  const pan = await beginPan(testId);
  await pan.moveTouch(endEvent);
  await pan.releaseTouch();
}
