import { AppError, toFailure } from '../data/errors/AppError';
import { getDeviceState } from '../storage/deviceState';
import { hasQueuedChanges } from '../storage/sync/hasQueuedChanges';
import { queueFullSync } from '../storage/sync/queueFullSync';
import { findSyncState, updateSyncState } from '../storage/sync/syncState';
import { loadCredentials } from './credentials';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { createServerClient } from './server/createServerClient';
import { hasServerCode } from './server/ServerError';
import { findActiveSyncState, getSessionState } from './session';
import { syncTimer } from './timer/syncTimer';
import { transferMedia } from './transferMedia';
import type { Session } from './session';
import type { Context } from '../operations/context';

/** A page merges in one synchronous transaction, and the screen runs between pages. */
export const DEFAULT_PAGE_SIZE = 100;
/** Rounds that may pass without a record being transferred. */
const MAXIMUM_IDLE_ROUND_COUNT = 8;

type SyncOptions = {
  pageSize?: number;
  /** Whether another sync is due, in which case files wait for it. */
  isInterrupted?: () => boolean;
};

async function exchangeChanges(session: Session): Promise<void> {
  let idleRoundCount = 0;
  while (idleRoundCount < MAXIMUM_IDLE_ROUND_COUNT) {
    const { transferredCount } = getSessionState(session);
    const timer = await pullRecords(session);
    if ((await pushRecords(session)) && (await syncTimer(session, timer))) {
      return;
    }
    if (getSessionState(session).transferredCount === transferredCount) {
      idleRoundCount += 1;
    }
  }
  throw new AppError(
    'syncIncomplete',
    `${MAXIMUM_IDLE_ROUND_COUNT} rounds transferred no record`,
  );
}

/** Starts over once if the server was restored from an older dump. */
async function exchangeWithRecovery(session: Session): Promise<void> {
  try {
    await exchangeChanges(session);
  } catch (error) {
    const isKeyUnknown = hasServerCode(error, 'key_unknown');
    if (!isKeyUnknown && !hasServerCode(error, 'checkpoint_unknown')) {
      throw error;
    }
    session.database.write(transaction => {
      getSessionState(session);
      queueFullSync(transaction);
    });
    if (isKeyUnknown) {
      await session.server.registerKey();
    }
    await exchangeChanges(session);
  }
}

async function runSession(
  session: Session,
  isInterrupted: () => boolean,
): Promise<void> {
  const { database, server, services } = session;
  if (getDeviceState(database).needsFullSync) {
    database.write(queueFullSync);
  }
  await exchangeWithRecovery(session);
  await transferMedia(
    session,
    () => isInterrupted() || hasQueuedChanges(database),
  );
  const { deviceCount } = await server.getKeyStatus();
  database.write(transaction => {
    getSessionState(session);
    updateSyncState(transaction, {
      deviceCount,
      lastSyncedAtMs: services.clock.getTimeMs(),
      failure: null,
      isFullSync: false,
      isRequested: false,
      transferredCount: 0,
    });
  });
}

/** A timeout does not hide an earlier error, which stays until a sync succeeds. */
function saveFailure({ database }: Context, error: unknown): void {
  const failure = toFailure(error);
  database.write(transaction => {
    const previous = findSyncState(transaction)?.failure;
    updateSyncState(transaction, {
      failure: previous && failure.code === 'syncTimeout' ? previous : failure,
      isRequested: false,
    });
  });
}

/**
 * Runs one sync, unless sync is off or paused. A failure is stored for the
 * status and rethrown. Two syncs of one device must not overlap.
 */
export async function runSync(
  context: Context,
  {
    pageSize = DEFAULT_PAGE_SIZE,
    isInterrupted = () => false,
  }: SyncOptions = {},
): Promise<void> {
  const { database, services } = context;
  const sessionId = findActiveSyncState(database)?.sessionId;
  if (!sessionId) {
    return;
  }
  try {
    const credentials = await loadCredentials(context);
    const server = createServerClient(services.http, credentials);
    const session = { database, services, sessionId, server, pageSize };
    await runSession(session, isInterrupted);
  } catch (error) {
    if (findSyncState(database)?.sessionId === sessionId) {
      saveFailure(context, error);
      throw error;
    }
  }
}
