import { useColorScheme, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F6F3EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EEEAE2',
  border: '#DDD8CE',
  /** The edge of an input, at 3:1 against the surface. */
  outline: '#868E89',
  text: '#1B211E',
  textSecondary: '#56605B',
  primary: '#1F5C4A',
  onPrimary: '#FFFFFF',
  primarySoft: '#E1EEE8',
  accent: '#A4501E',
  accentSoft: '#F9E9DA',
  pass: '#1E6E3E',
  passSoft: '#E2F2E7',
  warn: '#8A5A00',
  warnSoft: '#FBF0D6',
  fail: '#B3261E',
  failSoft: '#FCE8E6',
  scrim: 'rgba(18, 23, 21, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#121715',
  surface: '#1C2320',
  surfaceMuted: '#28312D',
  border: '#333D38',
  outline: '#6F7B75',
  text: '#EEF1EF',
  textSecondary: '#A7B1AC',
  primary: '#7CC7AC',
  onPrimary: '#121715',
  primarySoft: '#1E372F',
  accent: '#E8A06A',
  accentSoft: '#3A2B1F',
  pass: '#7FD49B',
  passSoft: '#1A3324',
  warn: '#F0C060',
  warnSoft: '#382E15',
  fail: '#FF8A80',
  failSoft: '#40211F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 6, md: 10 } as const;
export const TOUCH_TARGET_SIZE = 48;
/** Keeps forms readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const MAX_FONT_SCALE = 1.3;
export const TAB_BAR_HEIGHT = 62;
export const KEYBOARD_BAR_HEIGHT = TOUCH_TARGET_SIZE + 2 * SPACING.xs;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
