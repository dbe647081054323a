import { sumBy } from '../../utils/arithmetic';
import { escapeHtml } from './escapeHtml';
import { TEXT_STYLES } from './geometry';
import { measureText, wrapText } from './wrapText';
import type { TextStyle } from './geometry';
import type { PrintBlock } from './paginateBlocks';

/** A taller row continues in a further block, so that no text outgrows a page. */
const MAXIMUM_BLOCK_LINE_COUNT = 12;

export const RULE_HEIGHTS = { none: 0, thin: 1, thick: 2 } as const;

export type Paragraph = { text: string; style: TextStyle };

export type Cell = {
  width: number;
  align?: 'left' | 'right';
  /** Empty paragraphs are left out. */
  paragraphs?: Paragraph[];
  /** Escaped markup, printed in place of paragraphs. It can be narrower than `width`. */
  graphic?: PrintBlock;
};

export type RowOptions = {
  /** Above and below the text. */
  padding?: number;
  /** The line below the row. */
  rule?: keyof typeof RULE_HEIGHTS;
};

/** Returns the width at which none of `paragraphs` wraps. */
export function measureParagraphs(paragraphs: Paragraph[]): number {
  const widths = paragraphs.flatMap(({ text, style }) =>
    text.split('\n').map(line => measureText(line, TEXT_STYLES[style].size)),
  );
  return Math.ceil(widths.reduce((a, b) => Math.max(a, b), 0)) + 1;
}

/** Returns one block for each line of the wrapped paragraphs. */
export function renderLines(
  paragraphs: Paragraph[],
  width: number,
): PrintBlock[] {
  return paragraphs
    .filter(({ text }) => text !== '')
    .flatMap(({ text, style }) =>
      wrapText(text, TEXT_STYLES[style].size, width).map(line => ({
        html: `<p class="${style}" dir="auto">${escapeHtml(line)}</p>`,
        height: TEXT_STYLES[style].height,
      })),
    );
}

export function joinBlocks(blocks: PrintBlock[]): PrintBlock {
  return {
    html: blocks.map(block => block.html).join(''),
    height: sumBy(blocks, block => block.height),
  };
}

/** Lays `cells` out side by side. */
export function renderRow(
  cells: Cell[],
  { padding = 0, rule = 'none' }: RowOptions = {},
): PrintBlock[] {
  const columns = cells.map(({ width, align, paragraphs = [], graphic }) => ({
    startTag: `<div class="${align ?? 'left'}" style="${graphic ? 'max-width' : 'width'}:${width}px">`,
    lines: graphic ? [graphic] : renderLines(paragraphs, width),
  }));
  const lineCount = Math.max(...columns.map(({ lines }) => lines.length));
  const blockCount = Math.ceil(lineCount / MAXIMUM_BLOCK_LINE_COUNT);

  return Array.from({ length: blockCount }, (_, index) => {
    const start = index * MAXIMUM_BLOCK_LINE_COUNT;
    const parts = columns.map(({ startTag, lines }) => {
      const part = joinBlocks(
        lines.slice(start, start + MAXIMUM_BLOCK_LINE_COUNT),
      );
      return { html: `${startTag}${part.html}</div>`, height: part.height };
    });
    const isLast = index === blockCount - 1;
    const top = index === 0 ? padding : 0;
    const bottom = isLast ? padding : 0;
    const blockRule = isLast ? rule : 'none';
    const textHeight = Math.max(...parts.map(part => part.height));
    return {
      html: `<div class="row ${blockRule}" style="padding:${top}px 0 ${bottom}px">${joinBlocks(parts).html}</div>`,
      height: top + textHeight + bottom + RULE_HEIGHTS[blockRule],
    };
  });
}
