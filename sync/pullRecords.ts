import { repairMergedRecords } from '../operations/sync/repairMergedRecords';
import { updateSyncState } from '../storage/sync/syncState';
import { correctClock } from './correctClock';
import { mergePulledRecord } from './mergePulledRecord';
import { getSessionState } from './session';
import { endTimerWithEntry } from './timer/endTimer';
import type { Session } from './session';
import type { ServerSchemas } from '../models/sync';

type PullResponse = ServerSchemas['PullResponse'];

/** Commits a page with its cursor. */
function applyPage(session: Session, page: PullResponse): void {
  const { database } = session;
  const { records, cursor, remainingCount } = page;
  database.write(transaction => {
    const state = getSessionState(session);
    for (const record of records) {
      mergePulledRecord(transaction, record, database.deviceId);
    }
    endTimerWithEntry(session);
    // Until the last page, a record's children or its deletion may be missing.
    const needsRepair = state.needsRepair || records.length > 0;
    if (needsRepair && remainingCount === 0) {
      repairMergedRecords(session);
    }
    updateSyncState(transaction, {
      cursor,
      remainingCount,
      transferredCount: state.transferredCount + records.length,
      needsRepair: needsRepair && remainingCount > 0,
    });
  });
}

/** Pulls to the end, and returns the server's running timer. */
export async function pullRecords(
  session: Session,
): Promise<PullResponse['timer']> {
  for (;;) {
    const { cursor, acknowledgement } = getSessionState(session);
    const page = await session.server.pullRecords({
      since: cursor,
      acknowledgement,
      limit: String(session.pageSize),
    });
    correctClock(session, page.serverTime);
    applyPage(session, page);
    if (page.remainingCount === 0) {
      return page.timer;
    }
  }
}
