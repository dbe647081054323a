/** Shares one call of `load` among all callers. After a rejection, the next caller retries. */
export function memoizeAsync<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let promise: Promise<Value> | null = null;
  return () => {
    promise ??= load().catch((error: unknown) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
