import * as fc from 'fast-check';

import { type SliderDrag, startSliderDrag, updateSliderDrag } from '@/services/reader/sliderDrag';

import { assertProperty } from '../../support/assertProperty';

const TRACK = { width: 270, maxPosition: 306 };

const position = fc.nat(306);
const frameDurationMs = fc.constantFrom(8, 16, 33);
const ordinaryMotion = fc.record({ speed: fc.integer({ min: 100, max: 1500 }), frameDurationMs });
const slowMotion = fc.record({ speed: fc.integer({ min: 10, max: 55 }), frameDurationMs });

/** `speed` is in points per second. */
interface Motion {
  speed: number;
  frameDurationMs: number;
}

function getThumbX(thumbPosition: number) {
  return (thumbPosition / 306) * 270;
}

function touchThumb(startPosition: number, offsetX = 0) {
  return startSliderDrag(TRACK, startPosition, {
    x: getThumbX(startPosition) + offsetX,
    timeMs: 0,
  });
}

/** Emits one sample per frame. A stationary touch emits none during `delayMs`. */
function moveTouch(startDrag: SliderDrag, endX: number, motion: Motion, delayMs = 0) {
  const { x: startX, timeMs: startTimeMs } = startDrag.samples[0];
  const durationMs = (Math.abs(endX - startX) / motion.speed) * 1000;
  const frameCount = Math.ceil(durationMs / motion.frameDurationMs);
  let drag = startDrag;
  for (let frame = 1; frame <= frameCount; frame++) {
    drag = updateSliderDrag(TRACK, drag, {
      x: endX - (endX - startX) * (1 - frame / frameCount),
      timeMs: startTimeMs + delayMs + (durationMs * frame) / frameCount,
    });
  }
  return drag;
}

it('continues from the current position when the touch starts on the thumb', () => {
  expect(touchThumb(153, 20).position).toBe(153);
});

it('starts at the touch when it is away from the thumb', () => {
  expect(touchThumb(0, 135).position).toBe(153);
});

it('follows the touch at ordinary speed', () => {
  assertProperty(
    fc.property(position, position, ordinaryMotion, (startPosition, endPosition, motion) => {
      const drag = moveTouch(touchThumb(startPosition), getThumbX(endPosition), motion);

      expect(drag.position).toBeCloseTo(endPosition);
    }),
  );
});

it.each([
  [0, 0],
  [306, 270],
])(
  'reaches position %i at x = %i at ordinary speed, after any slow movement',
  (endPosition, endX) => {
    const innerPosition = fc.integer({ min: 90, max: 216 });
    const distance = fc.integer({ min: -50, max: 50 });
    assertProperty(
      fc.property(
        innerPosition,
        distance,
        slowMotion,
        ordinaryMotion,
        (startPosition, slowDistance, firstMotion, secondMotion) => {
          const drag = moveTouch(
            touchThumb(startPosition),
            getThumbX(startPosition) + slowDistance,
            firstMotion,
          );

          expect(moveTouch(drag, endX, secondMotion).position).toBe(endPosition);
        },
      ),
    );
  },
);

it('moves one section per 6 pt at slow speed, within the track', () => {
  assertProperty(
    fc.property(
      position,
      fc.integer({ min: -10, max: 10 }),
      slowMotion,
      (startPosition, stepCount, motion) => {
        const drag = moveTouch(
          touchThumb(startPosition),
          getThumbX(startPosition) + 6 * stepCount,
          motion,
        );

        expect(drag.position).toBeCloseTo(Math.min(306, Math.max(0, startPosition + stepCount)));
      },
    ),
  );
});

it('lands on each of the 307 positions by an inexact move and a slow correction', () => {
  const attempt = fc.tuple(position, fc.integer({ min: -8, max: 8 }), ordinaryMotion, slowMotion);

  const finalPositions = fc
    .sample(attempt, { seed: 1987, numRuns: 307 })
    .map(([startPosition, errorX, firstMotion, secondMotion], targetPosition) => {
      const inexactX = getThumbX(targetPosition) + errorX;
      const drag = moveTouch(touchThumb(startPosition), inexactX, firstMotion);
      const correctedX = inexactX + 6 * (targetPosition - Math.round(drag.position));
      return Math.round(moveTouch(drag, correctedX, secondMotion, 200).position);
    });

  expect(finalPositions).toEqual([...Array(307).keys()]);
});
