import { PAPER_DIMENSIONS, PIXELS_PER_POINT } from '../models/print';
import { lightColors } from './colors';
import { mixColors } from './mixColors';
import type { PaperSize } from '../models/print';

const ACCENT_TINT_ALPHA = 0.11;
const ACCENT_TEXT_ALPHA = 0.65;
const BLACK = '#000000';

/** The margin that a document keeps around its pages on a screen, in CSS pixels. */
const SCREEN_MARGIN = 24;

/** The longer side of a stored logo, in pixels. */
export const MAXIMUM_LOGO_PIXELS = 600;

/** Shows the top of a sample page, down to its totals. */
export const SAMPLE_PREVIEW_ASPECT_RATIO = 1.25;

export type PrintFont = { weight: 400 | 600 | 700; base64: string };

const { paper, onPaper, muted, divider, project } = lightColors;

/** The variables that documents take their colors from. Paper is never dark. */
const COLOR_RULES = [
  `:root{--paper:${paper};--text:${onPaper};--muted:${muted};--divider:${divider}}`,
  ...Object.entries(project).map(
    ([name, color]) =>
      `.theme-${name}{--accent:${color};--accent-tint:${mixColors(color, paper, ACCENT_TINT_ALPHA)};--accent-text:${mixColors(color, BLACK, ACCENT_TEXT_ALPHA)}}`,
  ),
];

const SCREEN_RULE = `@media screen{body{padding:${SCREEN_MARGIN}px;box-sizing:content-box}.page+.page{margin-top:${SCREEN_MARGIN}px}}`;

/** Returns the width of the viewport that shows a document whole, in CSS pixels. */
export function getDocumentScreenWidth(paperSize: PaperSize): number {
  const pageWidth = PAPER_DIMENSIONS[paperSize].width * PIXELS_PER_POINT;
  return Math.floor(pageWidth) + 2 * SCREEN_MARGIN;
}

/** Returns a document's `html` with the colors, the fonts and `extraHead` added. */
export function applyPrintTheme(
  html: string,
  fonts: PrintFont[],
  extraHead = '',
): string {
  const fontRules = fonts.map(
    ({ weight, base64 }) =>
      `@font-face{font-family:"Mona Sans";font-weight:${weight};font-display:swap;src:url(data:font/ttf;base64,${base64})}`,
  );
  const style = `<style>${[...COLOR_RULES, SCREEN_RULE, ...fontRules].join('')}</style>`;
  return html.replace('</head>', () => `${style}${extraHead}</head>`);
}
