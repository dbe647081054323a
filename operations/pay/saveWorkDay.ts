import { and, eq } from 'drizzle-orm';
import { getWorkDay } from '../../storage/pay/workDays';
import { timeEntries } from '../../storage/tables/timeTables';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import type { WorkDay } from '../../models/records/workDay';
import type { ProjectDate } from '../../storage/pay/priceWeeks';
import type { Context } from '../context';

export type WorkDayChoices = Omit<WorkDay, 'id' | 'projectId' | 'workDate'>;

const NO_CHOICES: WorkDayChoices = {
  dayType: null,
  isTurnaroundWaived: false,
  isMealPenaltyWaived: false,
  isKitFeeWaived: false,
};

/** Writes only the given choices, so that another device's other choices are kept. */
export function saveWorkDay(
  { database }: Context,
  fields: ProjectDate & Partial<WorkDayChoices>,
): void {
  database.write(transaction =>
    transaction.update('workDays', getWorkDay(transaction, fields).id, fields),
  );
}

/** Undoes choices made for an entry that was never saved, which would price later work. */
export function resetUnusedWorkDay(
  context: Context,
  { projectId, workDate }: ProjectDate,
): void {
  const { database } = context;
  const timer = findActiveTimer(database);
  const entry = database.orm
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.projectId, projectId),
        eq(timeEntries.workDate, workDate),
      ),
    )
    .get();
  const isTimed = timer?.projectId === projectId && timer.workDate === workDate;
  if (!entry && !isTimed) {
    saveWorkDay(context, { projectId, workDate, ...NO_CHOICES });
  }
}
