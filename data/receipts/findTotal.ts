import { sumBy } from '../../utils/arithmetic';
import { sortBy } from '../../utils/collections';
import { readAmountRows } from './readAmountRows';
import type { Row } from './groupIntoRows';
import type { AmountRow, Label } from './readAmountRows';

// A tilted photo shifts the amounts a row up or down from their labels, so the
// receipt's own arithmetic outranks a label.

/** A subtotal, then up to three of taxes, fees and a tip. */
const ADDEND_COUNTS = [2, 3, 4];
const MAXIMUM_TAX_RATIO = 0.2;

type Figure = AmountRow & { cents: number; rowIndex: number };

type Candidate = Figure & {
  /** It is the sum of the figures above it, with a tax or tip among them. */
  isSum: boolean;
  /** It is the next figure less the change. */
  isPaidInCash: boolean;
  /** A payment row repeats it. */
  isPaidExactly: boolean;
  /** It is far below the tax above it, so both are a row too low. */
  isShiftedTax: boolean;
};

function hasLabelBetween(
  rows: AmountRow[],
  label: Label,
  fromIndex: number,
  toIndex: number,
): boolean {
  return rows.slice(fromIndex, toIndex + 1).some(row => row.label === label);
}

function listCandidates(rows: AmountRow[]): Candidate[] {
  const figures = rows.flatMap(({ cents, ...row }, rowIndex) =>
    cents && row.label !== 'ignored' ? { ...row, cents, rowIndex } : [],
  );
  return figures.map((figure, index) => {
    const { cents, rowIndex } = figure;
    const previous = figures[index - 1];
    const [cash, change] = figures.slice(index + 1);
    return {
      ...figure,
      isSum: ADDEND_COUNTS.some(count => {
        const first = figures[index - count];
        return (
          first !== undefined &&
          sumBy(figures.slice(index - count, index), addend => addend.cents) ===
            cents &&
          hasLabelBetween(rows, 'surcharge', first.rowIndex, rowIndex)
        );
      }),
      isPaidInCash:
        cash !== undefined &&
        change !== undefined &&
        cash.cents - change.cents === cents &&
        hasLabelBetween(rows, 'change', cash.rowIndex, change.rowIndex + 1),
      isPaidExactly: figures.some(
        other =>
          other !== figure &&
          other.label === 'payment' &&
          other.cents === cents,
      ),
      isShiftedTax:
        previous?.label === 'surcharge' && previous.cents > 2 * cents,
    };
  });
}

/** In order of precedence. The largest figure that passes a rule is the total. */
function listRules(rows: AmountRow[]): ((candidate: Candidate) => boolean)[] {
  const hasLabel = (label: Label) => rows.some(row => row.label === label);
  const subtotalCents =
    rows.filter(row => row.label === 'subtotal' && row.cents).at(-1)?.cents ??
    0;
  const amountCount = rows.filter(row => row.cents !== null).length;
  // Discounts can follow a subtotal, but a far smaller figure is a shifted tax.
  const isPlausible = ({ cents, isShiftedTax }: Candidate) =>
    cents > subtotalCents / 2 && !isShiftedTax;
  return [
    figure =>
      figure.label === 'total' &&
      (figure.isSum || figure.isPaidInCash || figure.isPaidExactly),
    figure => figure.isPaidInCash,
    figure => figure.isSum && figure.label !== 'subtotal',
    figure => figure.label === 'total' && isPlausible(figure),
    figure =>
      figure.label === 'payment' && isPlausible(figure) && !hasLabel('change'),
    // A ticket or a toll slip has one amount and no total.
    figure => figure.label === null && amountCount === 1 && !hasLabel('total'),
  ];
}

/** Returns subtotal plus tax when the row after them is a total without a legible amount. */
function computeIllegibleTotal(rows: AmountRow[]): number | null {
  const index = rows.findIndex(row => row.label === 'subtotal');
  const [subtotal, tax, total] = index < 0 ? [] : rows.slice(index);
  return subtotal?.cents &&
    tax?.label === 'surcharge' &&
    tax.cents !== null &&
    tax.cents <= subtotal.cents * MAXIMUM_TAX_RATIO &&
    total?.label === 'total' &&
    total.cents === null
    ? subtotal.cents + tax.cents
    : null;
}

/** Returns the total in hundredths, negative for a refund. */
export function findTotal(rows: Row[]): number | null {
  const amountRows = readAmountRows(rows);
  const candidates = sortBy(listCandidates(amountRows), ({ cents }) => -cents);
  const total = listRules(amountRows)
    .map(rule => candidates.find(rule))
    .find(Boolean);
  if (!total) {
    const isFree = amountRows.some(
      row => row.label === 'total' && row.cents === 0,
    );
    return isFree ? 0 : computeIllegibleTotal(amountRows);
  }
  // A payment is often printed as a negative amount on an ordinary sale.
  const isRefund = total.isNegative && total.label !== 'payment';
  return isRefund ? -total.cents : total.cents;
}
