import { ALPHABET, getLetterAtFraction, sampleLetters } from '@/services/gestures/letterRail';

it.each([
  [40, 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'],
  [6.9, 'AFKPUZ'],
  [0, 'AZ'],
])('samples the alphabet for maxCount %d as %s', (maxCount, expectedLetters) => {
  expect(sampleLetters(maxCount).join('')).toBe(expectedLetters);
});

it.each([
  [-0.2, 'B'],
  [0.06, 'B'],
  [0.08, 'M'],
  [0.49, 'M'],
  [0.5, 'T'],
  [1.3, 'T'],
])('at fraction %d selects %s from B, M and T', (fraction, expectedLetter) => {
  expect(getLetterAtFraction(['B', 'M', 'T'], fraction, 26)).toBe(expectedLetter);
});

it('selects each letter of a shortened rail at its centre', () => {
  const letters = [0.125, 0.375, 0.625, 0.875].map((fraction) =>
    getLetterAtFraction(ALPHABET, fraction, 4),
  );

  expect(letters).toEqual(['A', 'I', 'R', 'Z']);
});
