import { sortBy } from '../../utils/collections';
import { getBilledRecordId, isAdjustment } from '../pay/billing';
import { createTimeLine } from './createLines';
import { computeInvoiceTotals } from './invoiceTotals';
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

/** Orders by project, kind and date, with adjustments after a project's other lines. */
function sortLines(lines: InvoiceLine[], projectIds: string[]): InvoiceLine[] {
  const getProjectIndex = ({ projectId }: InvoiceLine): number =>
    projectId === null ? projectIds.length : projectIds.indexOf(projectId);
  // Each stable sort keeps the order of the one before it among equal keys.
  const byDate = sortBy(lines, line => line.dates[0] ?? '');
  const byKind = sortBy(byDate, line => KIND_ORDER.indexOf(line.kind));
  const byAdjustment = sortBy(byKind, line => Number(line.isAdjustment));
  return projectIds.length > 1
    ? sortBy(byAdjustment, getProjectIndex)
    : byAdjustment;
}

/** Derives the printed lines, the billed record ids and the totals. */
export function composeInvoiceContent({
  itemLines,
  describePayLine,
  ...parts
}: InvoiceParts): InvoiceContent {
  const adjustmentLines = parts.payLines.filter(isAdjustment);
  const timeLines = parts.payLines
    .filter(payLine => payLine.amount !== 0)
    .map(payLine => createTimeLine(payLine, describePayLine(payLine)));
  const projectIds = new Set(
    [...itemLines, ...parts.timeSheet, ...adjustmentLines].map(
      ({ projectId }) => projectId,
    ),
  );
  const projects = parts.projects.filter(({ id }) => projectIds.has(id));
  const lines = sortLines(
    [...mergeLines(timeLines), ...itemLines],
    projects.map(({ id }) => id),
  );
  return {
    ...parts,
    recordIds: [
      ...parts.timeSheet.map(entry => entry.id),
      ...new Set(adjustmentLines.map(getBilledRecordId)),
      ...itemLines.flatMap(line => line.recordIds),
    ],
    projects,
    lines,
    ...computeInvoiceTotals({ ...parts, lines }),
  };
}
