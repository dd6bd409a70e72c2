import { countCharacters } from '@/store/noteLength';

it.each([
  ['', 0],
  ['Señor § 1\n', 10],
  ['a😀b😀', 4],
  ['\ud83d', 1],
  ['\ude00\ud83d', 2],
])('counts the code points of %j as %i', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});
