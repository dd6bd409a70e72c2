export type ColorScheme = 'light' | 'dark';

export type ColorName =
  | 'background'
  | 'surface'
  | 'surfaceMuted'
  | 'border'
  | 'text'
  | 'textMuted'
  | 'primary'
  | 'onPrimary'
  | 'primaryMuted'
  | 'accent'
  | 'highlight'
  | 'danger'
  | 'onDanger'
  | 'featureCard'
  | 'onFeatureCard'
  | 'featureCardAccent'
  | 'scrim'
  | 'shadow'
  | 'toast'
  | 'onToast'
  | 'toastAction';

export interface Theme {
  colorScheme: ColorScheme;
  /** The colour of the status bar's text. */
  statusBarStyle: ColorScheme;
  colors: Record<ColorName, string>;
}
