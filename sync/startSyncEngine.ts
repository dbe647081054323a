import { toFailure } from '../data/errors/AppError';
import { getRetryDelayMs } from '../data/sync/getRetryDelayMs';
import { isFinalFailure } from '../data/sync/syncStatus';
import { SYNC_IDLE, SYNC_REQUEST } from '../operations/sync/refreshSync';
import { waitForRender } from '../operations/waitForRender';
import { hasQueuedChanges } from '../storage/sync/hasQueuedChanges';
import { countMediaTransfers } from '../storage/sync/mediaTransfers';
import { createSignalListener } from './createSignalListener';
import { resumeAfterReset } from './resetSync';
import { DEFAULT_PAGE_SIZE, runSync } from './runSync';
import { ServerError } from './server/ServerError';
import { findActiveSyncState } from './session';
import type { Context } from '../operations/context';
import type { RunningListeners } from '../operations/listeners';

const QUEUE_TABLE_NAMES = ['outbox', 'activeTimer', 'stoppedTimers'];

/**
 * Syncs after each write, on each entry into the foreground, on the server's
 * signal and on request, one sync at a time, and retries with backoff.
 */
export function startSyncEngine(context: Context): RunningListeners {
  const { database, services } = context;
  let activeLoop: Promise<void> | null = null;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let isDue = false;
  let isStopped = false;
  let wasForeground = false;
  let retryCount = 0;
  let disconnectCount = 0;
  let pageSize = DEFAULT_PAGE_SIZE;

  /* eslint-disable @typescript-eslint/no-use-before-define -- A sync schedules the next one. */
  function scheduleRetry(delayMs: number): void {
    clearTimeout(retryTimeout);
    retryTimeout = isStopped ? undefined : setTimeout(scheduleSync, delayMs);
  }

  // Each sync reconnects, so without WebSockets this becomes polling.
  const signals = createSignalListener(context, {
    onSignal: () => {
      disconnectCount = 0;
      scheduleSync();
    },
    onDisconnect: () => {
      disconnectCount += 1;
      scheduleRetry(getRetryDelayMs(disconnectCount));
    },
  });
  /* eslint-enable @typescript-eslint/no-use-before-define */

  async function handleSuccess(): Promise<void> {
    if (isStopped || !findActiveSyncState(database)) {
      return;
    }
    pageSize = Math.min(pageSize * 2, DEFAULT_PAGE_SIZE);
    // An upload sends no signal, so a file that is not there yet is polled for.
    const isFileAwaited = countMediaTransfers(database, 'unavailable') > 0;
    retryCount = isFileAwaited ? retryCount + 1 : 0;
    if (isFileAwaited) {
      scheduleRetry(getRetryDelayMs(retryCount));
    }
    if (services.appState.isForeground()) {
      await signals.connect();
    }
  }

  function handleFailure(error: unknown): void {
    const failure = toFailure(error);
    const { code } = failure;
    if (code === 'unexpected') {
      services.logError(error);
    }
    if (code === 'syncTimeout') {
      pageSize = Math.ceil(pageSize / 2);
    }
    signals.disconnect();
    retryCount += 1;
    if (!isFinalFailure(failure)) {
      const minimumMs = error instanceof ServerError ? error.retryAfterMs : 0;
      scheduleRetry(Math.max(getRetryDelayMs(retryCount), minimumMs));
    }
  }

  async function runDueSyncs(start: Promise<void>): Promise<void> {
    await start;
    const isInterrupted = () => isDue || isStopped;
    while (isDue && !isStopped) {
      isDue = false;
      clearTimeout(retryTimeout);
      try {
        await runSync(context, { pageSize, isInterrupted });
        await handleSuccess();
        // No await follows, so no write can fall between this and the loop's end.
        isDue ||=
          findActiveSyncState(database) !== null && hasQueuedChanges(database);
      } catch (error) {
        handleFailure(error);
      }
    }
    activeLoop = null;
    database.changes.emit([SYNC_IDLE]);
  }

  /** Unless a sync is running, the next begins when `start` resolves. */
  function scheduleSync(start = Promise.resolve()): void {
    isDue = true;
    activeLoop ??= runDueSyncs(start);
  }

  function handleAppState(isForeground: boolean): void {
    // iOS also reports the foreground after Control Center, with no background before.
    if (isForeground && !wasForeground) {
      resumeAfterReset(context);
    }
    wasForeground = isForeground;
    if (isForeground) {
      scheduleSync();
    } else {
      signals.disconnect();
    }
  }

  const subscriptions = [
    services.appState.subscribe(handleAppState),
    database.changes.subscribe(names => {
      if (names.includes(SYNC_REQUEST)) {
        // The credentials may have changed.
        signals.disconnect();
        scheduleSync();
      } else if (
        !activeLoop &&
        QUEUE_TABLE_NAMES.some(name => names.includes(name))
      ) {
        // A running sync looks for queued changes when it ends.
        scheduleSync(waitForRender(services));
      }
    }),
  ];
  handleAppState(services.appState.isForeground());

  return {
    waitUntilIdle: async () => {
      await activeLoop;
    },
    stop: () => {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(retryTimeout);
      signals.disconnect();
    },
  };
}
