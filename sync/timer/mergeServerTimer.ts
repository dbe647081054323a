import {
  getClocks,
  getLatestClock,
  isSameVersion,
  mergeEnvelopes,
} from '../../data/merge/envelopes';
import { listReplacedEdits } from '../../data/sync/listReplacedEdits';
import { activeTimerSchema } from '../../models/activeTimer';
import { restoreDeletedParents } from '../../operations/sync/restoreDeletedParents';
import { TIMER_COLLECTION } from '../../storage/timer/activeTimer';
import {
  findTimerRow,
  hasTimerStopped,
  putTimerRow,
  queueTimerStop,
} from '../../storage/timer/timerQueue';
import type { Envelope } from '../../models/envelope';
import type { ServerSchemas } from '../../models/sync';
import type { Context } from '../../operations/context';

/**
 * Adopts the server's running timer, or merges it into the same timer here. A
 * different timer here is left for the server to resolve.
 */
export function mergeServerTimer(
  { database }: Context,
  serverTimer: ServerSchemas['SyncTimer'],
): void {
  const { id, fields } = serverTimer;
  const remote: Envelope = {
    ...serverTimer,
    collection: TIMER_COLLECTION,
    deletedAt: null,
  };
  database.write(transaction => {
    if (hasTimerStopped(transaction, id)) {
      queueTimerStop(transaction, id);
      return;
    }
    const row = findTimerRow(transaction);
    const isReadable = activeTimerSchema.safeParse({ ...fields, id }).success;
    const isCurrent =
      row && !row.isQueued && isSameVersion(row.envelope, remote);
    if (!isReadable || isCurrent || (row && row.envelope.id !== id)) {
      return;
    }
    const local = row?.envelope ?? remote;
    const envelope = mergeEnvelopes(local, remote);
    const base = row?.baseClocks ?? null;
    const versions = { local, remote, base, deviceId: database.deviceId };
    for (const edit of listReplacedEdits(versions, envelope)) {
      transaction.seed('replacedEdits', edit);
    }
    transaction.observeClock(getLatestClock(remote));
    putTimerRow(transaction, {
      envelope,
      isQueued: !isSameVersion(envelope, remote),
      baseClocks: getClocks(remote),
    });
    // The timer's project may have been deleted here.
    restoreDeletedParents(transaction);
  });
}
