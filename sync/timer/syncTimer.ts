import { hasQueuedRecords } from '../../storage/sync/outbox';
import {
  findActiveTimer,
  removeActiveTimer,
} from '../../storage/timer/activeTimer';
import {
  acknowledgeTimer,
  acknowledgeTimerStops,
  findTimerRow,
  hasTimerStopped,
  listQueuedTimerStops,
  queueTimerStop,
} from '../../storage/timer/timerQueue';
import { hasServerCode } from '../server/ServerError';
import { getSessionState } from '../session';
import { recoverTimer } from './endTimer';
import { mergeServerTimer } from './mergeServerTimer';
import type { Envelope } from '../../models/envelope';
import type { ServerSchemas } from '../../models/sync';
import type { Session } from '../session';

type TimerRequest = ServerSchemas['TimerRequest'] & { timer: Envelope | null };
type TimerResponse = ServerSchemas['TimerResponse'];

/** One transaction, so that a crash leaves either the timer or its entry. */
function applyResponse(
  session: Session,
  request: TimerRequest,
  { timer: serverTimer, submittedStatus }: TimerResponse,
): void {
  session.database.write(transaction => {
    getSessionState(session);
    acknowledgeTimerStops(transaction, request.stoppedTimerIds);
    const timer = findActiveTimer(transaction);
    // The user may have clocked out or in while the request was in flight.
    if (timer && timer.id === request.timer?.id) {
      if (submittedStatus === 'superseded') {
        recoverTimer(session, timer);
      } else if (submittedStatus === 'stopped') {
        // The timer stays until the next pull, which may bring its entry.
        queueTimerStop(transaction, timer.id);
      } else {
        acknowledgeTimer(transaction, request.timer);
      }
    }
    if (serverTimer) {
      mergeServerTimer(session, serverTimer);
    }
  });
}

/**
 * Agrees on the running timer, given the one that the last pull returned.
 * Returns `false` if the device has to pull and push again first.
 */
export async function syncTimer(
  session: Session,
  pulledTimer: TimerResponse['timer'],
): Promise<boolean> {
  const { database, server } = session;
  const { cursor, acknowledgement } = getSessionState(session);
  database.write(transaction => {
    // Another device stopped it and left no entry.
    const timerId = findActiveTimer(transaction)?.id;
    if (timerId && hasTimerStopped(transaction, timerId)) {
      removeActiveTimer(transaction, timerId);
    }
  });
  if (pulledTimer) {
    mergeServerTimer(session, pulledTimer);
  }
  // An entry reaches the server before its timer's stop does.
  if (hasQueuedRecords(database)) {
    return false;
  }
  const row = findTimerRow(database);
  const stoppedTimerIds = listQueuedTimerStops(database);
  const isTimerDue =
    row !== null && (row.isQueued || row.envelope.id !== pulledTimer?.id);
  if (!isTimerDue && stoppedTimerIds.length === 0) {
    return true;
  }
  const request: TimerRequest = {
    deviceId: database.deviceId,
    cursor,
    acknowledgement,
    stoppedTimerIds,
    timer: row?.envelope ?? null,
  };
  try {
    const response = await server.putTimer(request);
    applyResponse(session, request, response);
    return (response.submittedStatus ?? 'running') === 'running';
  } catch (error) {
    if (hasServerCode(error, 'clock_ahead')) {
      return false;
    }
    throw error;
  }
}
