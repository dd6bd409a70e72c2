import { getReaderFontStyle, TEXT_VARIANT_STYLES } from '@/services/theme/typography';

it.each([
  ['serif', 's', { fontFamily: 'Literata400', fontSize: 15, lineHeight: 25 }],
  ['sans', 'xl', { fontFamily: 'Roboto400', fontSize: 23, lineHeight: 38 }],
] as const)(
  'returns the Reader style for font %s and textSize %s',
  (font, textSize, expectedStyle) => {
    expect(getReaderFontStyle({ font, textSize })).toEqual(expectedStyle);
  },
);

it('uses only the four bundled font families', () => {
  const families = Object.values(TEXT_VARIANT_STYLES).map(({ fontFamily }) => fontFamily);

  expect(new Set(families)).toEqual(
    new Set(['Literata400', 'Literata600', 'Roboto400', 'Roboto500']),
  );
});
