import { APP_THEMES, PAGE_THEMES } from '@/services/theme/themes';
import type { ColorName } from '@/types/theme';

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted', 'primaryMuted'];

const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
  ['text', [...SURFACES, 'highlight']],
  ['textMuted', SURFACES],
  ['primary', [...SURFACES, 'highlight']],
  ['accent', SURFACES],
  ['danger', SURFACES],
  ['onPrimary', ['primary']],
  ['onDanger', ['danger']],
  ['onFeatureCard', ['featureCard']],
  ['featureCardAccent', ['featureCard']],
  ['onToast', ['toast']],
  ['toastAction', ['toast']],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the reference ratio of #767676 on white', () => {
  expect(computeContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries({ ...APP_THEMES, ...PAGE_THEMES }))('%s', (_themeName, { colors }) => {
  it.each(TEXT_BACKGROUNDS)('has 4.5:1 contrast for %s on %j', (textName, backgroundNames) => {
    const ratios = backgroundNames.map((name) =>
      computeContrastRatio(colors[textName], colors[name]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
