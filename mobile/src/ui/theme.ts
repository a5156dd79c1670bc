import { DARK_COLORS, LIGHT_COLORS } from '@aste/domain/colors';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useDisplaySettings } from './display-settings.tsx';

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 };
export const TOUCH_TARGET = 48;
export const TRANSITION_MS = 200;
/** The white ring outlines a floating control in the dark theme, where a shadow is invisible. */
export const FLOATING_SHADOW = { boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.22), 0 2px 10px rgba(16, 21, 23, 0.2)' };

export const FONT_FAMILIES = {
  regular: 'InterRegular',
  medium: 'InterMedium',
  semibold: 'InterSemiBold',
  bold: 'InterBold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;
export type FontFamily = (typeof FONT_FAMILIES)[FontWeight];

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 38, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.4 },
  price: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;

export function useColors(): Colors {
  return useDisplaySettings().themeName === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const sheets = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return sheets[useDisplaySettings().themeName];
  };
}
