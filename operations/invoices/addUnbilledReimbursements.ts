import { sumAmounts } from '../../data/money/arithmetic';
import {
  listUnbilledCosts,
  listUnbilledPerDiemEntries,
} from '../../storage/invoices/unbilledReimbursements';
import { groupBy } from '../../utils/collections';
import { pricePerDiem } from '../perDiem/pricePerDiem';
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
  const flatProjectIds = projects
    .filter(
      ({ perDiem, terms }) =>
        perDiem !== null && terms.some(({ pricing }) => pricing === 'flat'),
    )
    .map(project => project.id);
  const entriesByProject = groupBy(
    listUnbilledPerDiemEntries(database, flatProjectIds),
    entry => entry.projectId,
  );
  const costsByProject = groupBy(
    listUnbilledCosts(database),
    cost => cost.projectId,
  );

  return projects.map(project => {
    const perDiem = pricePerDiem(context, {
      projectId: project.id,
      entries: entriesByProject.get(project.id) ?? [],
    });
    const unbilledAmount = sumAmounts([
      { amount: project.unbilledAmount },
      ...(costsByProject.get(project.id) ?? []),
      ...(perDiem.status === 'priced' ? perDiem.charges : []),
    ]);
    return { ...project, unbilledAmount };
  });
}
