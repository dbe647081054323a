export const PAPER_SIZES = ['letter', 'a4'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** CSS pixels are 96 to the inch. */
export const PIXELS_PER_POINT = 96 / 72;

/** In points, 72 to the inch. */
export const PAPER_DIMENSIONS: Record<
  PaperSize,
  { width: number; height: number }
> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

/** Paginated HTML. The print service adds the fonts and the color variables. */
export type PrintDocument = {
  title: string;
  html: string;
  paperSize: PaperSize;
  pageCount: number;
};
