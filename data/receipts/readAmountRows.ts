import { fixMisreadDigits } from './misreadings';
import { toLetters } from './receiptText';
import type { Row } from './groupIntoRows';

/** In order of precedence: "total tax" is tax, and "total savings" is neither. */
const LABEL_PATTERNS = [
  ['total', /^total(after|incl|with)/],
  [
    'ignored',
    /sav(ed|ing)|disc(?!over)|coupon|promo|suggest|points|reward|remaining|items?sold|(new|card|ending|beginning|prev\w*|avail\w*)bal|balanceleft/,
  ],
  [
    'subtotal',
    /su[bh]t[oa]?t|subttl|btotal|mdsest|nett?otal|itemt?otal|taxable|pretax|beforetax/,
  ],
  ['change', /(?<!ex|oil)change|^chn?g$|cashback/],
  ['total', /total.*(incl|with|after)/],
  [
    'surcharge',
    /tax|^tx|^tip|tip$|tip(amount|amt)|gratuity|(service|svc)ch|surcharge|[ghp]st$|vat$/,
  ],
  ['payment', /tend|^cash(?!ier)/],
  [
    'total',
    /t[oa]ta[li]|tota$|otal|totl|^ttl|(amount|amt|bal)\w*due|^balance|^bal$|^due|topay|pleasepay|payth(is)?am/,
  ],
  [
    'payment',
    /visa|master|amex|americanex|discover|debit|credit|card|paid|payment|amount|amt$|charge|sale$|purchase|^mc$/,
  ],
] as const;

export type Label = (typeof LABEL_PATTERNS)[number][0];

export type AmountRow = {
  label: Label | null;
  hasText: boolean;
  /** The row's last amount, without its sign. */
  cents: number | null;
  isNegative: boolean;
};

/** Two decimals after a point or comma, but no part of a date, a percentage or a unit price. */
const AMOUNT_PATTERN =
  /(\(|(?<![-\w])-)?[$€£]?(?<!\d|\d[.,])(\d{1,3}(?:[,.]\d{3})+|\d{0,6})[.,] ?(\d{2})(?![\d%]|[./]\d| %)(-(?![-\d]))?/g;

/** Faded print loses the decimal point, or leaves a mark that reads as a colon. */
const BROKEN_TOTAL_PATTERN = /((?:total|due)[ :$]*\d{1,4})[ :](\d\d)$/i;

/** Parking and toll receipts print whole dollars. */
const WHOLE_TOTAL_PATTERN = /((?:total|due|paid)[ :]*\$ ?\d{1,4})$/i;
/** Some registers print a refund's total without a sign. */
const REFUND_TOTAL_PATTERN = /^(total(refund|return)|(refund|return)total)/;
const TIP_RATE_PATTERN = /\d ?%.*\btip\b|\btip\b.*\d ?%/i;

function findLabel(text: string): Label | null {
  const letters = toLetters(text);
  return (
    LABEL_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? null
  );
}

function readAmountRow({ text }: Row): AmountRow {
  const digitText = fixMisreadDigits(text)
    .replace(BROKEN_TOTAL_PATTERN, '$1.$2')
    .replace(WHOLE_TOTAL_PATTERN, '$1.00');
  const [match, previousMatch] = [
    ...digitText.matchAll(AMOUNT_PATTERN),
  ].reverse();
  const [, prefixSign, integer = '', fraction = '', suffixSign] = match ?? [];
  const labelText = digitText.slice(0, match?.index);
  // In "TAX 1.60 BAL 21.60" the last amount has its own label.
  const label =
    findLabel(labelText.slice(previousMatch?.index)) ?? findLabel(labelText);
  // A table of suggested tips prints a total beside each percentage.
  const isSuggestion = label === 'total' && labelText.includes('%');
  return {
    label: isSuggestion ? 'ignored' : label,
    hasText: toLetters(labelText).length > 1,
    cents: match ? Number(integer.replace(/\D/g, '') + fraction) : null,
    isNegative:
      Boolean(prefixSign ?? suffixSign) ||
      REFUND_TOTAL_PATTERN.test(toLetters(labelText)),
  };
}

/** One tip rate is the tip that was paid. Several are suggestions, each with its own total. */
function isSuggestedTotal(rows: Row[], index: number): boolean {
  const isTipRate = (row?: Row) => TIP_RATE_PATTERN.test(row?.text ?? '');
  return (
    isTipRate(rows[index - 1]) &&
    (isTipRate(rows[index - 3]) || isTipRate(rows[index + 1]))
  );
}

/** Gives a label without an amount the bare amount printed just below or above it. */
export function readAmountRows(rows: Row[]): AmountRow[] {
  const amountRows = rows
    .map(readAmountRow)
    .map((row, index): AmountRow =>
      row.label === 'total' && isSuggestedTotal(rows, index)
        ? { ...row, label: 'ignored' }
        : row,
    );
  amountRows.forEach((row, index) => {
    const bareRow = [amountRows[index + 1], amountRows[index - 1]].find(
      other => other && other.cents !== null && !other.hasText && !other.label,
    );
    if (row.label && row.cents === null && bareRow) {
      bareRow.label = row.label;
    }
  });
  return amountRows;
}

export function hasAmount(row: Row): boolean {
  return readAmountRow(row).cents !== null;
}
