import tokens from './tokens.json';

export const { spacing, radius } = tokens;

export const MIN_TOUCH_TARGET = tokens.minTouchTarget;
export const READER_PADDING = tokens.readerText.horizontalPadding;
export const MOTION_DURATION_MS = 200;
export const DOUBLE_TAP_INTERVAL_MS = 300;

/** Fills a phone in portrait, and is centred on anything wider. */
export const columnStyle = {
  width: '100%',
  maxWidth: tokens.readerText.maxWidth,
  alignSelf: 'center',
} as const;

/** Items at opposite ends of a row, which wrap when scaled text needs the width. */
export const spreadRowStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: spacing.md,
} as const;

/** Padding of a screen's scrolling content. The bottom clears the search handle's corners. */
export const scrollContentStyle = {
  paddingHorizontal: spacing.lg,
  paddingBottom: radius.sheet + spacing.lg,
} as const;
