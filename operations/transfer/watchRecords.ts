import { AppError } from '../../data/errors/AppError';

import type { Context } from '../context';

const MAXIMUM_ATTEMPT_COUNT = 3;

/** Runs `task`, which can ask whether a synced record has changed since it started. */
export async function watchRecords<Result>(
  { database }: Context,
  task: (hasChanged: () => boolean) => Promise<Result>,
): Promise<Result> {
  let hasChanged = false;
  const unsubscribe = database.changes.subscribe(tableNames => {
    hasChanged ||= tableNames.includes('envelopes');
  });
  try {
    return await task(() => hasChanged);
  } finally {
    unsubscribe();
  }
}

/**
 * Returns a result of `read` that saw one state of the records. A pull or a
 * geofence can commit at any of its awaits, and then it runs again.
 */
export async function readConsistently<Result>(
  context: Context,
  read: () => Promise<Result>,
): Promise<Result> {
  for (let index = 0; index < MAXIMUM_ATTEMPT_COUNT; index += 1) {
    const { result, isStale } = await watchRecords(
      context,
      async hasChanged => ({ result: await read(), isStale: hasChanged() }),
    );
    if (!isStale) {
      return result;
    }
  }
  throw new AppError(
    'recordsChanging',
    `records changed during each of ${MAXIMUM_ATTEMPT_COUNT} reads`,
  );
}
