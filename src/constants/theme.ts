import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F7F8FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EFF1F6',
  /** A control that sits on `surfaceMuted`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  border: '#E3E6EE',
  text: '#1B1F2E',
  textSecondary: '#626A7F',
  primary: '#5451E4',
  primaryTint: '#EEEEFD',
  onPrimary: '#FFFFFF',
  green: '#087A55',
  greenTint: '#DFF6EC',
  rose: '#C2254A',
  roseTint: '#FFE7EC',
  amber: '#935800',
  amberTint: '#FFF1D6',
  blue: '#1D62C9',
  blueTint: '#E3EEFF',
  violet: '#7A3FD6',
  violetTint: '#F1E9FF',
  teal: '#0B7280',
  tealTint: '#DDF4F6',
  neutral: '#626A7F',
  neutralTint: '#EFF1F6',
  /** The fill of a checked checkbox or switch, whose mark is white in both schemes. */
  controlFill: '#5451E4',
  white: '#FFFFFF',
  black: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorSchemeName = 'light' | 'dark';

const darkColors: Colors = {
  background: '#12131A',
  surface: '#1C1E28',
  surfaceMuted: '#262936',
  surfaceRaised: '#3A3F52',
  border: '#2F3342',
  text: '#ECEEF5',
  textSecondary: '#9AA1B5',
  primary: '#A5A6FF',
  primaryTint: '#292A4A',
  onPrimary: '#12131A',
  green: '#5FD6A6',
  greenTint: '#15352B',
  rose: '#FF93A8',
  roseTint: '#42202A',
  amber: '#F5BE62',
  amberTint: '#3B2E15',
  blue: '#8DB9FF',
  blueTint: '#1B2C4A',
  violet: '#C6A6FF',
  violetTint: '#30244B',
  teal: '#6FD3DF',
  tealTint: '#143439',
  neutral: '#9AA1B5',
  neutralTint: '#262936',
  controlFill: '#6B68F0',
  white: '#FFFFFF',
  black: '#000000',
};

export const colorSchemes: Record<ColorSchemeName, Colors> = { light: lightColors, dark: darkColors };

/** Each tone has a text colour, `colors[tone]`, and a background, `colors[`${tone}Tint`]`. */
export const tones = ['primary', 'green', 'rose', 'amber', 'blue', 'violet', 'teal', 'neutral'] as const;
export type Tone = (typeof tones)[number];

/** Each name is a file in assets/fonts and its PostScript name. Never combine one with `fontWeight` or `fontStyle`. */
export const fonts = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  monospace: 'JetBrainsMono-Regular',
} as const;

export const typography = {
  screenTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  sheetTitle: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  section: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 16,
  editorGutter: 20,
} as const;

export const radius = { badge: 6, tile: 10, field: 12, button: 14, card: 16, sheet: 24, round: 999 } as const;

/** React Native aligns `Text` by the app's direction, whatever its script. */
export const rightToLeftText = { writingDirection: 'rtl', textAlign: 'right' } as const;

export const sizes = {
  touchTarget: 44,
  row: 52,
  button: 50,
  addButton: 56,
  header: 52,
  textColumn: 720,
  formColumn: 440,
  sidebar: 250,
  drawer: 312,
  listPane: 340,
} as const;

/** The minimum window width of each layout. */
export const breakpoints = { sidebar: 700, threePanes: 1050 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 1px 3px rgba(18, 19, 26, 0.05)',
  raised: '0 1px 3px rgba(18, 19, 26, 0.16)',
  floating: '0 8px 24px rgba(18, 19, 26, 0.16)',
} as const;

export const BACKDROP_OPACITY = 0.4;
export const MOTION_DURATION_MS = 200;
