import type { Settings } from '@/types/userData';

import tokens from './tokens.json';

/** Each weight is registered as its own family. */
export const FONT_FAMILIES = {
  serif: { regular: 'Literata400', strong: 'Literata600' },
  sans: { regular: 'Roboto400', strong: 'Roboto500' },
} as const;

interface TypographyToken {
  font: string;
  size: number;
  lineHeight: number;
  letterSpacing?: number;
}

export interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
}

export type TextVariant = keyof typeof tokens.typography;

function createFontStyle({ font, size, ...metrics }: TypographyToken): FontStyle {
  return { fontFamily: font.replace(' ', ''), fontSize: size, ...metrics };
}

export const TEXT_VARIANT_STYLES = Object.fromEntries(
  Object.entries(tokens.typography).map(([variant, token]) => [variant, createFontStyle(token)]),
) as Record<TextVariant, FontStyle>;

export function getReaderFontStyle({
  font,
  textSize,
}: Pick<Settings, 'font' | 'textSize'>): FontStyle {
  const { fonts, sizes, lineHeightRatio } = tokens.readerText;
  const size = sizes[textSize];
  return createFontStyle({
    font: fonts[font],
    size,
    lineHeight: Math.round(size * lineHeightRatio),
  });
}
