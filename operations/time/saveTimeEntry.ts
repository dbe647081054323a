import { AppError } from '../../data/errors/AppError';
import { findShiftProblem } from '../../data/time/findShiftProblem';
import { assertNotBilled } from '../../storage/invoices/billedRecords';
import { findRecord, getRecord } from '../../storage/records';
import { assertUnlocked } from '../purchase/assertUnlocked';
import type { TimeEntry } from '../../models/records/timeEntry';
import type { Context } from '../context';

/** Creates or replaces an entry. An overlap with another entry is allowed. */
export function saveTimeEntry(context: Context, entry: TimeEntry): void {
  const problem = findShiftProblem(entry.shift);
  if (problem) {
    throw new AppError(
      problem.code,
      `entry.shift fails ${problem.code}; received ${JSON.stringify(entry.shift)}`,
    );
  }
  context.database.write(transaction => {
    if (!findRecord(transaction, 'timeEntries', entry.id)) {
      assertUnlocked(context);
      getRecord(transaction, 'projects', entry.projectId);
    }
    assertNotBilled(transaction, entry.id);
    transaction.save('timeEntries', entry);
  });
}
