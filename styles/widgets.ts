import { radius, spacing } from './metrics';
import { darkTheme, lightTheme } from './theme';
import type { Tone } from './colors';
import type { Theme } from './theme';
import type {
  WidgetMetrics,
  WidgetPalette,
  WidgetTheme,
} from '../models/widgetTheme';

function pickTagColors(
  tones: Record<Tone, { text: string; fill: string }>,
): WidgetPalette['tag'] {
  const pickTone = (tone: Tone) => ({
    text: tones[tone].text,
    fill: tones[tone].fill,
  });
  return {
    regular: pickTone('info'),
    overtime: pickTone('warning'),
    doubleTime: pickTone('accent'),
    break: pickTone('success'),
    over24Hours: pickTone('danger'),
  };
}

function createPalettes({
  colors,
  tones,
}: Theme): Record<'card' | 'hero', WidgetPalette> {
  return {
    card: {
      background: colors.card,
      text: colors.text,
      muted: colors.muted,
      alert: colors.danger,
      track: colors.divider,
      button: colors.primary,
      buttonText: colors.onPrimary,
      tier: colors.tier,
      tag: pickTagColors(tones),
    },
    hero: {
      background: colors.primary,
      text: colors.onPrimary,
      muted: colors.onPrimary,
      alert: colors.onPrimary,
      track: colors.heroInset,
      button: colors.onPrimary,
      buttonText: colors.heroControlText,
      tier: colors.heroTier,
      tag: pickTagColors(colors.heroTag),
    },
  };
}

const metrics: WidgetMetrics = {
  fontSize: { large: 40, timer: 28, title: 15, body: 13, caption: 12 },
  minimumTextScale: 0.7,
  spacing: {
    xxs: spacing.xxs,
    xs: spacing.xs,
    sm: spacing.sm,
    md: spacing.md,
    lg: spacing.lg,
  },
  radius: { bar: 3, tag: radius.tag, button: radius.card, widget: 20 },
  buttonHeight: 36,
  barWidth: 400,
  compactTimerWidth: 58,
  chart: {
    medium: { height: 84, barWidth: 11, columnWidth: 17 },
    large: { height: 76, barWidth: 22, columnWidth: 38 },
  },
};

export const widgetTheme: WidgetTheme = {
  palettes: {
    light: createPalettes(lightTheme),
    dark: createPalettes(darkTheme),
  },
  metrics,
};

/** A Live Activity is dark in both schemes, like the Dynamic Island. */
export const activityTheme = {
  palette: {
    ...widgetTheme.palettes.dark.hero,
    background: darkTheme.colors.background,
    muted: darkTheme.colors.muted,
    alert: darkTheme.colors.danger,
  },
  metrics,
};
