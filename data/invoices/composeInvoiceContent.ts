import { sortBy } from '../../utils/collections';
import { createTimeLine } from './createLines';
import { computeInvoiceTotals, isReimbursement } from './invoiceTotals';
import { mergeLines } from './mergeLines';
import type { InvoiceTotals } from './invoiceTotals';
import type { PayLine } from '../../models/payLine';
import type {
  InvoiceContent,
  InvoiceLine,
} from '../../models/records/invoiceContent';

const KIND_ORDER: InvoiceLine['kind'][] = [
  'dayRate',
  'regular',
  'overtime',
  'doubleTime',
  'turnaround',
  'mealPenalty',
  'kitFee',
  'imported',
  'flatItem',
  'custom',
  'perDiem',
  'mileage',
  'expense',
];

export type InvoiceParts = Omit<
  InvoiceContent,
  'recordIds' | 'lines' | keyof InvoiceTotals
> & {
  /** Flat items, custom lines, per diem, trips and expenses. */
  itemLines: InvoiceLine[];
  describePayLine: (payLine: PayLine) => string;
};

/** Services come before reimbursements; each part is ordered by project, kind and date. */
function sortLines(lines: InvoiceLine[], projectIds: string[]): InvoiceLine[] {
  const getProjectIndex = ({ projectId }: InvoiceLine) =>
    projectId === null ? projectIds.length : projectIds.indexOf(projectId);
  // Each stable sort keeps the order of the one before it among equal keys.
  const byDate = sortBy(lines, line => line.dates[0] ?? '');
  const byKind = sortBy(byDate, line => KIND_ORDER.indexOf(line.kind));
  const byProject = sortBy(byKind, getProjectIndex);
  return sortBy(byProject, line => Number(isReimbursement(line)));
}

/** Derives the printed lines, the billed record ids and the totals. */
export function composeInvoiceContent({
  itemLines,
  describePayLine,
  ...parts
}: InvoiceParts): InvoiceContent {
  const timeLines = parts.payLines
    .filter(payLine => payLine.amount !== 0)
    .map(payLine => createTimeLine(payLine, describePayLine(payLine)));
  const lines = sortLines(
    [
      ...mergeLines(timeLines),
      ...itemLines,
    ],
    parts.projects.map(project => project.id),
  );
  const projectIds = new Set(
    [...lines, ...parts.timeSheet].map(({ projectId }) => projectId),
  );
  return {
    ...parts,
    recordIds: [
      ...parts.timeSheet.map(entry => entry.id),
      ...itemLines.flatMap(line => line.recordIds),
    ],
    projects: parts.projects.filter(project => projectIds.has(project.id)),
    lines,
    ...computeInvoiceTotals({ ...parts, lines }),
  };
}
