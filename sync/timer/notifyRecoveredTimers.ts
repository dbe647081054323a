import { findRecord } from '../../storage/records';
import {
  listRecoveredTimerNotices,
  removeRecoveredTimerNotice,
} from '../../storage/sync/recoveredTimerNotices';
import type { Context } from '../../operations/context';

/** After a crash, a repeat has the same id and so replaces the shown notification. */
export async function notifyRecoveredTimers({
  database,
  services,
}: Context): Promise<void> {
  for (const entryId of listRecoveredTimerNotices(database)) {
    const entry = findRecord(database, 'timeEntries', entryId);
    if (entry) {
      const project = findRecord(database, 'projects', entry.projectId);
      await services.notifications.show({
        id: `recoveredTimer:${entryId}`,
        title: 'Timer saved as an entry',
        body: `Another device clocked in first. Your time on ${project?.name ?? 'this project'} is saved and waiting for your review.`,
        path: `projects/${entry.projectId}/entries/${entryId}`,
      });
    }
    database.write(transaction =>
      removeRecoveredTimerNotice(transaction, entryId),
    );
  }
}
