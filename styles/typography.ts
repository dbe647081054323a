import type { TextStyle } from 'react-native';

// Android cannot select a weight within a runtime-loaded family.
export const fontFamily = {
  regular: 'MonaSans_400Regular',
  medium: 'MonaSans_500Medium',
  semibold: 'MonaSans_600SemiBold',
  bold: 'MonaSans_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamily;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
) {
  return {
    fontSize,
    lineHeight,
    fontFamily: fontFamily[weight],
  } satisfies TextStyle;
}

export const typography = {
  timer: createTextStyle(52, 60, 'bold'),
  display: createTextStyle(44, 52, 'bold'),
  amount: createTextStyle(32, 38, 'bold'),
  title: createTextStyle(28, 34, 'bold'),
  heading: createTextStyle(20, 26, 'semibold'),
  cardTitle: createTextStyle(18, 24, 'semibold'),
  header: createTextStyle(17, 22, 'semibold'),
  label: createTextStyle(16, 21, 'semibold'),
  rowTitle: createTextStyle(16, 21, 'medium'),
  body: createTextStyle(16, 22, 'regular'),
  section: createTextStyle(14, 19, 'semibold'),
  secondary: createTextStyle(14, 19, 'regular'),
  caption: createTextStyle(12, 16, 'regular'),
  tag: createTextStyle(12, 16, 'semibold'),
  tab: createTextStyle(11, 14, 'semibold'),
};

export type TextVariant = keyof typeof typography;

const MAXIMUM_SCALED_FONT_SIZE = 56;

/** Text scales to 200%, less for the sizes that are already large. */
export function getMaximumFontScale(variant: TextVariant): number {
  const scale = MAXIMUM_SCALED_FONT_SIZE / typography[variant].fontSize;
  return Math.min(scale, 2);
}
