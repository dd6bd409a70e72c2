import { isSwipeComplete } from '@/services/gestures/isSwipeComplete';

it.each([
  [64, 0, true],
  [63, 499, false],
  [16, 500, true],
  [15, 2000, false],
  [200, -499, true],
  [200, -500, false],
  [-100, 0, false],
])('for %i pt at %i pt/s returns %s', (translation, velocity, isComplete) => {
  expect(isSwipeComplete(translation, velocity)).toBe(isComplete);
});
