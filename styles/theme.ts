import { darkColors, lightColors } from './colors';
import { mixColors } from './mixColors';
import type { Colors, Tone } from './colors';

const TINT_ALPHA = 0.11;
// A tint lowers contrast, so text on it is shifted toward the text color.
const TEXT_SHIFT_ALPHA = 0.08;

type ToneColors = {
  text: string;
  /** The tint over a card. */
  fill: string;
  /** The tint over the screen background; for glyphs, not text. */
  backgroundFill: string;
};

export type Theme = {
  scheme: 'light' | 'dark';
  colors: Colors;
  tones: Record<Tone, ToneColors>;
};

function createTheme(scheme: Theme['scheme'], colors: Colors): Theme {
  const createTone = (color: string) => ({
    text: mixColors(colors.text, color, TEXT_SHIFT_ALPHA),
    fill: mixColors(color, colors.card, TINT_ALPHA),
    backgroundFill: mixColors(color, colors.background, TINT_ALPHA),
  });
  return {
    scheme,
    colors,
    tones: {
      neutral: createTone(colors.muted),
      info: createTone(colors.link),
      success: createTone(colors.success),
      warning: createTone(colors.warning),
      danger: createTone(colors.danger),
      accent: createTone(colors.accent),
    },
  };
}

export const lightTheme = createTheme('light', lightColors);
export const darkTheme = createTheme('dark', darkColors);
