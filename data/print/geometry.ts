import { PAPER_DIMENSIONS, PIXELS_PER_POINT } from '../../models/print';
import type { PaperSize } from '../../models/print';

// Lengths are CSS pixels, 96 to the inch.

export const PAGE_MARGIN = 64;
const FOOTER_HEIGHT = 16;

/** Keeps a page shorter than its paper, so that rounding never adds an empty page. */
const PAGE_HEIGHT_TOLERANCE = 3;

/** The regions whose usual paper is US Letter. */
const LETTER_REGIONS = 'US CA MX PH PR CL CO CR GT NI PA SV VE BZ'.split(' ');

export const TEXT_STYLES = {
  title: { size: 32, height: 38, weight: 700, color: 'text' },
  amount: { size: 27, height: 36, weight: 700, color: 'accent-text' },
  smallAmount: { size: 18, height: 26, weight: 700, color: 'accent-text' },
  accentLabel: { size: 13, height: 20, weight: 600, color: 'accent-text' },
  heading: { size: 18, height: 26, weight: 600, color: 'text' },
  name: { size: 15, height: 22, weight: 600, color: 'text' },
  body: { size: 13, height: 20, weight: 400, color: 'text' },
  strong: { size: 13, height: 20, weight: 600, color: 'text' },
  label: { size: 12, height: 18, weight: 600, color: 'muted' },
  detail: { size: 12, height: 18, weight: 400, color: 'muted' },
  small: { size: 11, height: 16, weight: 400, color: 'text' },
  smallStrong: { size: 11, height: 16, weight: 600, color: 'text' },
  smallLabel: { size: 11, height: 16, weight: 600, color: 'muted' },
  smallDetail: { size: 11, height: 16, weight: 400, color: 'muted' },
  /** A paragraph of one space, which separates two others. */
  gap: { size: 8, height: 8, weight: 400, color: 'text' },
} as const;
export type TextStyle = keyof typeof TEXT_STYLES;

export type PageGeometry = {
  width: number;
  height: number;
  contentWidth: number;
  contentHeight: number;
};

export function getPageGeometry(paperSize: PaperSize): PageGeometry {
  const paper = PAPER_DIMENSIONS[paperSize];
  const width = Math.floor(paper.width * PIXELS_PER_POINT);
  const height =
    Math.floor(paper.height * PIXELS_PER_POINT) - PAGE_HEIGHT_TOLERANCE;
  return {
    width,
    height,
    contentWidth: width - 2 * PAGE_MARGIN,
    contentHeight: height - 2 * PAGE_MARGIN - FOOTER_HEIGHT,
  };
}

/** `chosenSize` is the user's setting, or `null` to follow the region. */
export function getPaperSize(
  chosenSize: PaperSize | null,
  regionCode: string | null,
): PaperSize {
  return (
    chosenSize ??
    (LETTER_REGIONS.includes(regionCode ?? 'US') ? 'letter' : 'a4')
  );
}
