import type { PayTier } from './payLine';
import type { ShiftState } from './snapshot';

export type WidgetPalette = {
  background: string;
  text: string;
  muted: string;
  alert: string;
  track: string;
  button: string;
  buttonText: string;
  tier: Record<PayTier, string>;
  tag: Record<ShiftState, { text: string; fill: string }>;
};

/** In points. */
export type WidgetMetrics = {
  fontSize: Record<'large' | 'timer' | 'title' | 'body' | 'caption', number>;
  minimumTextScale: number;
  spacing: Record<'xxs' | 'xs' | 'sm' | 'md' | 'lg', number>;
  radius: Record<'bar' | 'tag' | 'button' | 'widget', number>;
  buttonHeight: number;
  /** The widest that the bar of tiers gets. */
  barWidth: number;
  compactTimerWidth: number;
  chart: Record<
    'medium' | 'large',
    { height: number; barWidth: number; columnWidth: number }
  >;
};

export type WidgetTheme = {
  /** `hero` is the blue surface of a running timer. */
  palettes: Record<'light' | 'dark', Record<'card' | 'hero', WidgetPalette>>;
  metrics: WidgetMetrics;
};
