import * as fc from 'fast-check';

import { splitSentences } from '../../scripts/content/splitSentences';
import { assertProperty } from '../support/assertProperty';

it.each([
  ['Boats dock. Pilots rest.', ['Boats dock.', 'Pilots rest.']],
  ['See Order No. 3 of the pier.', ['See Order No. 3 of the pier.']],
  ['Say “I agree.” (Then sign.)', ['Say “I agree.”', '(Then sign.)']],
  ['Powers:\n\n(1) Hear; and\n\n(2) Rule.', ['Powers:', '(1) Hear; and', '(2) Rule.']],
])('splits %j', (text, expectedSentences) => {
  expect(splitSentences(text)).toEqual(expectedSentences);
});

it('recovers any sentences that are joined into paragraphs', () => {
  const sentence = fc.stringMatching(/^“?[A-Z][a-z,; ]{0,20}( No\. 3)?[.?!]”?$/);
  const sentences = fc.array(sentence, { minLength: 1 });
  assertProperty(
    fc.property(fc.array(sentences, { minLength: 1 }), (paragraphs) => {
      const text = paragraphs.map((paragraph) => paragraph.join(' ')).join('\n\n');

      expect(splitSentences(text)).toEqual(paragraphs.flat());
    }),
  );
});

it('removes only whitespace from any text', () => {
  const unit = fc.constantFrom('A', 'b', '. ', '?', '”', '“', '(', ' ', '\n', '\n\n');
  assertProperty(
    fc.property(fc.string({ unit, size: 'medium' }), (text) => {
      expect(splitSentences(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});
