import { mixColors, parseChannels } from './mixColors';
import { darkTheme, lightTheme } from './theme';
import type { Theme } from './theme';

const MINIMUM_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getLuminance(color: string): number {
  return parseChannels(color)
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    )
    .reduce(
      (sum, value, index) => sum + value * (LUMINANCE_WEIGHTS[index] ?? 0),
      0,
    );
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({
  colors,
  tones,
}: Theme): { text: string; fill: string }[] {
  const { text, muted, link, success, warning, danger, accent } = colors;
  return [
    ...[colors.background, colors.card, colors.inset].flatMap(fill =>
      [text, muted, link, success, warning, danger, accent].map(color => ({
        text: color,
        fill,
      })),
    ),
    ...[
      colors.primary,
      colors.heroInset,
      colors.dangerFill,
      ...Object.values(colors.project),
    ].map(fill => ({ text: colors.onPrimary, fill })),
    ...Object.values(tones),
    ...Object.values(colors.heroTag),
    { text: colors.heroControlText, fill: colors.onPrimary },
    { text: colors.onInverse, fill: colors.inverse },
    { text: colors.linkOnInverse, fill: colors.inverse },
    { text: colors.segmentText, fill: colors.segmentTrack },
    { text: colors.segmentText, fill: colors.divider },
    { text, fill: colors.segmentThumb },
  ];
}

test.each([lightTheme, darkTheme])(
  'all text meets WCAG AA contrast in the $scheme theme',
  theme => {
    const failingPairs = listTextPairs(theme).filter(
      ({ text, fill }) => getContrast(text, fill) < MINIMUM_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);

test('a tint is the opaque mix of a color and its background', () => {
  expect(mixColors('#1567D4', '#FFFFFF', 0.11)).toBe('#e5eefa');
});
