import {
  joinBlocks,
  measureParagraphs,
  renderLines,
  renderRow,
} from '../../print/renderRow';
import type { InvoicePrintContext } from './types';
import type { TextStyle } from '../../print/geometry';
import type { PrintBlock } from '../../print/paginateBlocks';
import type { Cell, Paragraph } from '../../print/renderRow';

const GAP = 24;

const LAYOUTS = {
  classic: {
    datesWidth: 170,
    padding: 16,
    label: 'label',
    name: 'name',
    body: 'body',
    amount: 'amount',
  },
  compact: {
    datesWidth: 190,
    padding: 10,
    label: 'smallLabel',
    name: 'strong',
    body: 'small',
    amount: 'smallAmount',
  },
} as const;

function getDueLabel({
  snapshot,
  state,
  formatter,
}: InvoicePrintContext): string {
  if (state.status === 'void') {
    return 'Void';
  }
  return state.status === 'paid'
    ? 'Paid in full'
    : `Due ${formatter.formatDate(snapshot.content.dueDate, 'full')}`;
}

function createBalanceCell(
  context: InvoicePrintContext,
  padding: number,
  amountStyle: TextStyle,
): Cell {
  const { formatter, snapshot, state } = context;
  const amount =
    state.status === 'paid' ? snapshot.content.total : state.balance;
  const paragraphs: Paragraph[] = [
    { text: getDueLabel(context), style: 'accentLabel' },
    { text: formatter.formatAmount(amount), style: amountStyle },
  ];
  const textWidth = measureParagraphs(paragraphs);
  const text = joinBlocks(renderLines(paragraphs, textWidth));
  const html = `<div class="panel" style="padding:${padding}px">${text.html}</div>`;
  return {
    width: textWidth + 2 * padding,
    align: 'right',
    graphic: { html, height: text.height + 2 * padding },
  };
}

/** The client, the issue date, the projects and the balance. */
export function renderSummary(context: InvoicePrintContext): PrintBlock[] {
  const { client, content, layout } = context.snapshot;
  const { datesWidth, padding, label, name, body, amount } = LAYOUTS[layout];
  const balance = createBalanceCell(context, padding, amount);
  const projectNames = content.projects.map(project => project.name);
  const projectLabel = projectNames.length > 1 ? 'Projects' : 'Project';

  return renderRow([
    {
      width: context.width - datesWidth - balance.width - 2 * GAP,
      paragraphs: [
        { text: 'Bill to', style: label },
        { text: client.name, style: name },
        { text: client.address, style: body },
      ],
    },
    { width: GAP },
    {
      width: datesWidth,
      paragraphs: [
        { text: 'Issued', style: label },
        {
          text: context.formatter.formatDate(content.issueDate, 'full'),
          style: body,
        },
        { text: ' ', style: 'gap' },
        { text: projectNames.length > 0 ? projectLabel : '', style: label },
        { text: projectNames.join(', '), style: body },
      ],
    },
    balance,
  ]);
}
