import { sumAmounts } from '../../data/money/arithmetic';
import {
  listUnbilledCosts,
  listUnbilledPerDiemDates,
} from '../../storage/invoices/unbilledReimbursements';
import { groupBy } from '../../utils/collections';
import { pricePerDiemDates } from '../perDiem/pricePerDiem';
import type { ProjectSummary } from '../../models/projectSummary';
import type { Context } from '../context';

/**
 * Adds expenses, trips and per diem to each `unbilledAmount`, which then equals
 * the subtotal of a new invoice. Per diem without a rate adds nothing.
 */
export function addUnbilledReimbursements(
  context: Context,
  projects: ProjectSummary[],
): ProjectSummary[] {
  const { database } = context;
  const datesByProject = groupBy(
    listUnbilledPerDiemDates(database),
    row => row.projectId,
  );
  const costsByProject = groupBy(
    listUnbilledCosts(database),
    cost => cost.projectId,
  );

  return projects.map(project => {
    const perDiem = pricePerDiemDates(context, {
      projectId: project.id,
      selectedDates: datesByProject.get(project.id)?.map(row => row.date) ?? [],
    });
    const unbilledAmount = sumAmounts([
      { amount: project.unbilledAmount },
      ...(costsByProject.get(project.id) ?? []),
      ...(perDiem.status === 'priced' ? perDiem.charges : []),
    ]);
    return { ...project, unbilledAmount };
  });
}
