import { waitForRender } from './waitForRender';
import type { Context } from './context';

/**
 * Brings something outside the database in line with stored state. `run` is
 * idempotent. It runs at start, on each return to the foreground, and after a
 * commit that changed one of `tableNames`.
 */
export type Listener = {
  tableNames: string[];
  run: (context: Context) => Promise<void> | void;
};

export type RunningListeners = {
  /** Resolves when no listener is running or due. */
  waitUntilIdle: () => Promise<void>;
  stop: () => void;
};

export function startListeners(
  context: Context,
  listeners: Listener[],
): RunningListeners {
  const { database, services } = context;
  const dueListeners = new Set<Listener>();
  let activeLoop: Promise<void> | null = null;

  async function runDueListeners(): Promise<void> {
    await waitForRender(services);
    // A listener added during the loop is visited by it.
    for (const listener of dueListeners) {
      dueListeners.delete(listener);
      try {
        await listener.run(context);
      } catch (error) {
        services.logError(error);
      }
    }
    activeLoop = null;
  }

  function schedule(scheduled: Listener[]): void {
    scheduled.forEach(listener => dueListeners.add(listener));
    activeLoop ??= runDueListeners();
  }

  const subscriptions = [
    database.changes.subscribe(changedNames =>
      schedule(
        listeners.filter(({ tableNames }) =>
          tableNames.some(name => changedNames.includes(name)),
        ),
      ),
    ),
    services.appState.subscribe(isForeground =>
      schedule(isForeground ? listeners : []),
    ),
  ];
  schedule(listeners);

  return {
    waitUntilIdle: async () => {
      await activeLoop;
    },
    stop: () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      dueListeners.clear();
    },
  };
}
