const COMPLETE_DISTANCE = 64;
const MIN_FLING_DISTANCE = 16;
const MIN_FLING_VELOCITY = 500;

/** `translation` (pt) and `velocity` (pt/s) are positive in the direction of the swipe. */
export function isSwipeComplete(translation: number, velocity: number): boolean {
  'worklet';
  if (velocity <= -MIN_FLING_VELOCITY) return false;
  return translation >= (velocity >= MIN_FLING_VELOCITY ? MIN_FLING_DISTANCE : COMPLETE_DISTANCE);
}
