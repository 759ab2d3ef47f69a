import type { TextStyle } from 'react-native';

export const colors = {
  page: '#F6F6F2',
  surface: '#FFFFFF',
  border: '#E1E4DE',
  chipBorder: '#C5CCC8',
  fieldBorder: '#7F8B87',
  text: '#16211F',
  muted: '#56635F',
  primary: '#0B5D51',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEFE9',
  primaryTint: '#B5DDD2',
  neutralContainer: '#ECEEE9',
  info: '#1F4E9E',
  infoContainer: '#E3ECFB',
  completed: '#5B3E96',
  completedContainer: '#EEE8F8',
  warning: '#7A4A00',
  warningAccent: '#B26A00',
  warningContainer: '#FDF0D5',
  error: '#B3261E',
  errorContainer: '#FCE8E6',
  highlight: '#FFE9A8',
  backdrop: 'rgba(22, 33, 31, 0.55)',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs, each with a contrast ratio of at least 4.5. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  completed: { foreground: 'completed', background: 'completedContainer' },
  neutral: { foreground: 'muted', background: 'neutralContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, field: 12, card: 16, modal: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 48, contentMaxWidth: 640 } as const;

export const shadows = { floating: '0 4px 12px rgba(22, 33, 31, 0.24)' } as const;

/** One family per weight: Android does not select a runtime-loaded font by `fontWeight`. */
export const fontFamilies = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Upper bounds on the system font scale. All other text scales without a bound. */
export const maxFontScales = {
  /** Above this, an ordinary word of a title is wider than a small phone. */
  title: 1.5,
  /** Paper's single-line input has a fixed height. */
  fieldValue: 2,
} as const;
