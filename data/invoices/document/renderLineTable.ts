import { renderTable } from '../../print/renderTable';
import { formatLineDetail, formatQuantity } from '../formatLine';
import { groupLinesByProject } from '../groupLinesByProject';
import type { InvoicePrintContext, PageReferences } from './types';
import type { InvoiceLine } from '../../../models/records/invoiceContent';
import type { PrintBlock } from '../../print/paginateBlocks';
import type { TableColumn, TableRow } from '../../print/renderTable';

const DESCRIPTION_COLUMN = { title: 'Description', isFlexible: true };
/** The untitled column keeps a long description apart from its details. */
const DETAIL_COLUMNS = [{ title: '' }, { title: 'Details', isFlexible: true }];
const FIGURE_COLUMNS: TableColumn[] = [
  { title: 'Quantity', align: 'right' },
  { title: 'Rate', align: 'right' },
  { title: 'Amount', align: 'right' },
];

function createLineRow(
  { formatter, snapshot }: InvoicePrintContext,
  references: PageReferences,
  line: InvoiceLine,
): TableRow {
  const receiptPage = references.receipts.get(line.receiptMediaId ?? '');
  const detail = [
    formatLineDetail(formatter, line),
    receiptPage && `receipt on page ${receiptPage}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const title = { text: line.description, isStrong: true };
  return {
    cells: [
      ...(snapshot.layout === 'compact'
        ? [title, '', { text: '', detail }]
        : [{ ...title, detail }]),
      formatQuantity(formatter, line),
      formatter.formatRate(line.rate),
      { text: formatter.formatAmount(line.amount), isStrong: true },
    ],
  };
}

/** With several projects, each one's lines follow a heading. */
export function renderLineTable(
  context: InvoicePrintContext,
  references: PageReferences,
): PrintBlock[] {
  const isCompact = context.snapshot.layout === 'compact';
  const groups = groupLinesByProject(context.snapshot.content);

  return renderTable({
    width: context.width,
    density: isCompact ? 'compact' : 'regular',
    columns: [
      DESCRIPTION_COLUMN,
      ...(isCompact ? DETAIL_COLUMNS : []),
      ...FIGURE_COLUMNS,
    ],
    rows: groups.flatMap(({ title, lines }) => [
      ...(title === null ? [] : [{ kind: 'heading' as const, cells: [title] }]),
      ...lines.map(line => createLineRow(context, references, line)),
    ]),
  });
}
