export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export type Spacing = keyof typeof spacing;

export const radius = {
  stopGlyph: 3,
  tag: 6,
  control: 8,
  card: 12,
  sheet: 24,
  round: 999,
} as const;

export const iconSize = {
  small: 16,
  medium: 20,
  large: 24,
  xlarge: 40,
} as const;

export const size = {
  divider: 1,
  outline: 2,
  touchTarget: 44,
  button: 52,
  header: 52,
  row: 54,
  tagPadding: 3,
  pill: 34,
  roundButton: 40,
  largeRoundButton: 52,
  glyphSmall: 30,
  glyph: 40,
  glyphLarge: 52,
  stateGlyph: 88,
  appMark: 72,
  dot: 8,
  bar: 6,
  heroBar: 8,
  sheetHandleWidth: 36,
  numberInput: 64,
  multilineInput: 72,
  swipeAction: 88,
  dateColumn: 36,
  amountColumn: 76,
  tabBar: 54,
  qrCode: 200,
  chartHeight: 132,
  chartBar: 28,
  chartAxis: 40,
  mapPreviewHeight: 200,
  cameraShutter: 72,
  messageWidth: 320,
  column: 640,
  wideColumn: 1040,
  /** Below this window width, a row stacks a long amount under its title. */
  narrowWindow: 360,
  /** The narrowest window that shows two columns. */
  twoColumnWindow: 768,
} as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const durationMs = {
  /** A load that finishes sooner never shows its skeleton. */
  skeletonDelay: 200,
  sheetDismissal: 350,
  toast: 3000,
  toastWithAction: 7000,
} as const;

/** The font scale from which side-by-side content is stacked. */
export const LARGE_FONT_SCALE = 1.35;
