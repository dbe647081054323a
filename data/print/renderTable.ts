import { sumBy } from '../../utils/arithmetic';
import { keepWithNext } from './paginateBlocks';
import { measureParagraphs, renderRow } from './renderRow';
import type { TextStyle } from './geometry';
import type { PrintBlock } from './paginateBlocks';
import type { Paragraph, RowOptions } from './renderRow';

const MINIMUM_FLEXIBLE_WIDTH = 110;

type DensityStyle = {
  padding: number;
  columnGap: number;
  styles: Record<'header' | 'text' | 'strong' | 'detail', TextStyle>;
};

const DENSITIES: Record<'regular' | 'compact', DensityStyle> = {
  regular: {
    padding: 9,
    columnGap: 28,
    styles: {
      header: 'label',
      text: 'body',
      strong: 'strong',
      detail: 'detail',
    },
  },
  compact: {
    padding: 5,
    columnGap: 16,
    styles: {
      header: 'smallLabel',
      text: 'small',
      strong: 'smallStrong',
      detail: 'smallDetail',
    },
  },
};

export type TableColumn = {
  title: string;
  align?: 'left' | 'right';
  /** Takes the spare width and wraps. Other columns fit their content. */
  isFlexible?: boolean;
};

type TableCell = string | { text: string; detail?: string; isStrong?: boolean };

export type TableRow = {
  cells: TableCell[];
  /** A `heading` stays with the row after it; a `total` is strong throughout. */
  kind?: 'heading' | 'total';
};

export type Table = {
  width: number;
  density: keyof typeof DENSITIES;
  columns: TableColumn[];
  rows: TableRow[];
};

function toParagraphs(
  cell: TableCell,
  { kind }: TableRow,
  { styles }: DensityStyle,
): Paragraph[] {
  const content = typeof cell === 'string' ? { text: cell } : cell;
  const textStyle =
    content.isStrong || kind === 'total' ? styles.strong : styles.text;
  return [
    {
      text: content.text,
      style: kind === 'heading' ? 'accentLabel' : textStyle,
    },
    { text: content.detail ?? '', style: styles.detail },
  ];
}

function computeColumnWidths(
  { width, columns, density }: Table,
  rows: Paragraph[][][],
): number[] {
  const naturalWidths = columns.map((column, index) =>
    column.isFlexible
      ? MINIMUM_FLEXIBLE_WIDTH
      : measureParagraphs(rows.flatMap(row => row[index] ?? [])) +
        DENSITIES[density].columnGap,
  );
  const naturalWidth = sumBy(naturalWidths, Number);
  const flexibleCount = columns.filter(column => column.isFlexible).length;
  const hasSpareWidth = flexibleCount > 0 && naturalWidth < width;
  return naturalWidths.map((columnWidth, index) => {
    if (!hasSpareWidth) {
      return (columnWidth * width) / naturalWidth;
    }
    return columns[index]?.isFlexible
      ? columnWidth + (width - naturalWidth) / flexibleCount
      : columnWidth;
  });
}

/** Returns a header and rows. The header repeats on each page that the rows reach. */
export function renderTable(table: Table): PrintBlock[] {
  const density = DENSITIES[table.density];
  const titles = table.columns.map(({ title }) => [
    { text: title, style: density.styles.header },
  ]);
  const rows = table.rows.map(row =>
    row.cells.map(cell => toParagraphs(cell, row, density)),
  );
  const widths = computeColumnWidths(table, [titles, ...rows]);
  const renderCells = (cells: Paragraph[][], rule: RowOptions['rule']) =>
    renderRow(
      table.columns.map(({ align }, index) => ({
        width: widths[index] ?? 0,
        align,
        paragraphs: cells[index],
      })),
      { padding: density.padding, rule },
    );

  const header = keepWithNext(renderCells(titles, 'thick'));
  const body = table.rows.flatMap(({ kind }, index) => {
    const isBeforeTotal = table.rows[index + 1]?.kind === 'total';
    const rule = kind === 'total' ? 'none' : 'thin';
    return renderCells(rows[index] ?? [], isBeforeTotal ? 'thick' : rule).map(
      block => ({
        ...block,
        repeatedHeader: header,
        isKeptWithNext: kind === 'heading' || isBeforeTotal,
      }),
    );
  });
  return [...header, ...body];
}
