import type { Context } from '../context';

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
