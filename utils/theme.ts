const LIGHT_COLORS = {
  page: '#F4F6FA',
  card: '#FFFFFF',
  input: '#EEF2F7',
  raised: '#FFFFFF',
  border: '#E2E8F0',
  outline: '#94A3B8',
  primary: '#0F172A',
  secondary: '#475569',
  muted: '#5F6E84',
  header: '#0B1E3D',
  'header-circle': '#102A58',
  scrim: '#0B1E3D',
  accent: '#2563EB',
  'on-accent': '#FFFFFF',
  blue: '#1D4ED8',
  'blue-tint': '#EAF1FF',
  amber: '#92400E',
  'amber-tint': '#FEF3D7',
  violet: '#6D28D9',
  'violet-tint': '#F1EBFE',
  green: '#047857',
  'green-tint': '#E3F7EE',
  red: '#B91C1C',
  'red-tint': '#FDECEC',
  sky: '#0369A1',
  'sky-tint': '#E3F4FD',
  pink: '#BE185D',
  'pink-tint': '#FDEBF4',
  slate: '#475569',
  'slate-tint': '#EEF2F7',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';
/** A hue that has a foreground color and a `-tint` background. */
export type Tone = 'blue' | 'amber' | 'violet' | 'green' | 'red' | 'sky' | 'pink' | 'slate';

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  page: '#121212',
  card: '#1C1D21',
  input: '#282A30',
  raised: '#434752',
  border: '#2E3037',
  outline: '#5B606B',
  primary: '#FFFFFF',
  secondary: '#C3C8D1',
  muted: '#9AA1AD',
  scrim: '#000000',
  blue: '#7DB3FB',
  'blue-tint': '#1B2A47',
  amber: '#FBC44C',
  'amber-tint': '#382C14',
  violet: '#BBA3FB',
  'violet-tint': '#2B2345',
  green: '#4ADEA0',
  'green-tint': '#15302A',
  red: '#FB8C8C',
  'red-tint': '#3B1E20',
  sky: '#5CC8F9',
  'sky-tint': '#142E3D',
  pink: '#F78FC4',
  'pink-tint': '#3A1E2F',
  slate: '#C3C8D1',
  'slate-tint': '#282A30',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** The colors of everything on the navy header, in both schemes. */
export const HEADER_COLORS: Colors = {
  ...DARK_COLORS,
  card: 'rgba(255, 255, 255, 0.1)',
  input: 'rgba(255, 255, 255, 0.1)',
  border: 'rgba(255, 255, 255, 0.14)',
  secondary: '#B6C4DA',
  muted: '#B6C4DA',
};

export const COLOR_NAMES = Object.keys(LIGHT_COLORS) as ColorName[];

export const RADII = { badge: 8, input: 12, button: 14, card: 16, bar: 20, sheet: 24 };

export const FONTS = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const TEXT_STYLES = {
  figure: { fontFamily: FONTS.extrabold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.extrabold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  compactTitle: { fontFamily: FONTS.extrabold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  section: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const FLOATING_SHADOW = '0 6px 18px rgba(11, 30, 61, 0.16)';

export function getColorVariable(name: ColorName): string {
  return `--color-${name}`;
}
