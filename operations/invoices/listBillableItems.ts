import {
  createExpenseLine,
  createFlatItemLine,
  createMileageLine,
} from '../../data/invoices/createLines';
import { sumAmounts } from '../../data/money/arithmetic';
import {
  listOverlappingIds,
  loadBillables,
} from '../../storage/invoices/billables';
import { sumBy } from '../../utils/arithmetic';
import { listDayTypeSuggestions } from './listDayTypeSuggestions';
import type { BillableItem, InvoiceScope } from '../../models/invoiceDraft';
import type { InvoiceLine } from '../../models/records/invoiceContent';
import type { Context } from '../context';

/** Lists what an invoice for `scope` can bill, by kind and date. */
export function listBillableItems(
  { database }: Context,
  scope: InvoiceScope,
): BillableItem[] {
  const billables = loadBillables(database, scope);
  const { projects, entries, adjustments, flatItems, expenses, trips } =
    billables;
  const suggestions = listDayTypeSuggestions(database, billables);
  const overlappingIds = new Set(
    listOverlappingIds(
      database,
      entries.map(entry => entry.id),
    ),
  );
  const describeProject = (
    id: string | null,
  ): Pick<BillableItem, 'projectId' | 'projectName'> => ({
    projectId: id ?? '',
    projectName: projects.find(project => project.id === id)?.name ?? '',
  });
  const createItem = (
    kind: 'flatItem' | 'expense' | 'trip',
    { id, date }: { id: string; date: string },
    line: InvoiceLine,
  ): BillableItem => ({
    kind,
    id,
    date,
    line,
    amount: line.amount,
    ...describeProject(line.projectId),
  });

  return [
    ...entries.map(({ id, projectId, shift, payLines }) => ({
      kind: 'entry' as const,
      id,
      date: shift.workDate,
      shift,
      amount: sumAmounts(payLines),
      workedMinutes: sumBy(payLines, line => line.workedMinutes),
      hasOverlap: overlappingIds.has(id),
      suggestedDayType: suggestions.get(id) ?? null,
      ...describeProject(projectId),
    })),
    ...adjustments.map(({ id, projectId, workDate, payLines }) => ({
      kind: 'adjustment' as const,
      id,
      date: workDate,
      payLines,
      amount: sumAmounts(payLines),
      ...describeProject(projectId),
    })),
    ...flatItems.map(item =>
      createItem('flatItem', item, createFlatItemLine(item)),
    ),
    ...expenses.map(expense =>
      createItem('expense', expense, createExpenseLine(expense)),
    ),
    ...trips.map(trip => createItem('trip', trip, createMileageLine(trip))),
  ];
}
