import { groupBy } from '../../utils/collections';
import { sumAmounts } from '../money/arithmetic';
import { listBreakdownRows } from '../pay/listBreakdownRows';
import { keepWithNext } from '../print/paginateBlocks';
import { renderTable } from '../print/renderTable';
import type { PayLine } from '../../models/payLine';
import type { Formatter } from '../format/createFormatter';
import type { PrintBlock } from '../print/paginateBlocks';

/** One row per kind of pay, with all its rates, so that a full week fits one page. */
export function renderPayTable(
  lines: PayLine[],
  width: number,
  formatter: Formatter,
): PrintBlock[] {
  const rowsByLabel = groupBy(
    listBreakdownRows(lines, formatter),
    row => row.label,
  );
  return keepWithNext(
    renderTable({
      width,
      density: 'compact',
      columns: [
        { title: 'Pay' },
        { title: 'Quantity', isFlexible: true },
        { title: 'Amount', align: 'right' },
      ],
      rows: [...rowsByLabel].map(([label, rows]) => ({
        cells: [
          label,
          rows.map(row => row.detail).join(' + '),
          formatter.formatAmount(sumAmounts(rows)),
        ],
      })),
    }),
  );
}
