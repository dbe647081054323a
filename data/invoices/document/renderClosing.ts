import {
  joinBlocks,
  measureParagraphs,
  renderRow,
} from '../../print/renderRow';
import {
  formatDeduction,
  formatTerms,
  getTermsDays,
  listSubtotalTexts,
} from '../labels';
import type { InvoicePrintContext, PageReferences } from './types';
import type { TextStyle } from '../../print/geometry';
import type { PrintBlock } from '../../print/paginateBlocks';
import type { Paragraph, RowOptions } from '../../print/renderRow';
import type { AmountText } from '../labels';

const TOTALS_WIDTH = 310;
const GAP = 32;
const MAXIMUM_LISTED_PAYMENT_COUNT = 4;

const LAYOUTS = {
  classic: { label: 'label', body: 'body', total: 'heading', padding: 4 },
  compact: { label: 'smallLabel', body: 'small', total: 'name', padding: 2 },
} as const;

function listPaymentTexts({
  formatter,
  payments,
  state,
}: InvoicePrintContext): AmountText[] {
  if (payments.length > MAXIMUM_LISTED_PAYMENT_COUNT) {
    const value = formatDeduction(formatter, state.paid);
    return [{ label: `${payments.length} payments`, value }];
  }
  return payments.map(({ date, amount }) => ({
    label: `Paid ${formatter.formatDate(date, 'monthDay')}`,
    value: formatDeduction(formatter, amount),
  }));
}

function listTotalTexts(context: InvoicePrintContext): AmountText[] {
  const { formatter, snapshot, state, payments } = context;
  const texts = [
    ...listSubtotalTexts(formatter, snapshot.content),
    { label: 'Total', value: formatter.formatAmount(snapshot.content.total) },
  ];
  if (payments.length === 0) {
    return texts;
  }
  const result =
    state.overpayment > 0
      ? { label: 'Overpaid', value: formatter.formatAmount(state.overpayment) }
      : { label: 'Balance due', value: formatter.formatAmount(state.balance) };
  return [...texts, ...listPaymentTexts(context), result];
}

function renderAmountRow(
  { label, value }: AmountText,
  style: TextStyle,
  options: RowOptions,
): PrintBlock[] {
  const paragraphs = [{ text: value, style }];
  const width = measureParagraphs(paragraphs);
  return renderRow(
    [
      { width: TOTALS_WIDTH - width, paragraphs: [{ text: label, style }] },
      { width, align: 'right', paragraphs },
    ],
    options,
  );
}

function renderTotals(context: InvoicePrintContext): PrintBlock {
  const { body, total, padding } = LAYOUTS[context.snapshot.layout];
  const texts = listTotalTexts(context);
  const lastIndex = texts.length - 1;
  return joinBlocks(
    texts.flatMap((text, index) =>
      index === lastIndex
        ? renderAmountRow(text, total, { padding: index > 0 ? 2 * padding : 0 })
        : renderAmountRow(text, body, {
            padding,
            rule: index === lastIndex - 1 ? 'thick' : 'none',
          }),
    ),
  );
}

/** The payment instructions and notes, beside the totals. */
export function renderClosing(
  context: InvoicePrintContext,
  { timeSheet }: PageReferences,
): PrintBlock[] {
  const { content, paymentInstructions, layout } = context.snapshot;
  const { label, body } = LAYOUTS[layout];
  const terms = `${formatTerms(getTermsDays(content))}.${timeSheet ? ` Time sheet on page ${timeSheet}.` : ''}`;
  const paragraphs: Paragraph[] = [
    { text: paymentInstructions ? 'How to pay' : 'Terms', style: label },
    { text: paymentInstructions, style: body },
    { text: terms, style: body },
    { text: content.notes && ' ', style: 'gap' },
    { text: content.notes && 'Notes', style: label },
    { text: content.notes, style: body },
  ];
  return renderRow([
    { width: context.width - TOTALS_WIDTH - GAP, paragraphs },
    { width: TOTALS_WIDTH, align: 'right', graphic: renderTotals(context) },
  ]);
}
