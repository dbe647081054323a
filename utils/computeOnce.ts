/** Returns a function that calls `compute` on first use and keeps its result. */
export function computeOnce<Value extends object>(
  compute: () => Value,
): () => Value {
  let value: Value | undefined;
  return () => {
    value ??= compute();
    return value;
  };
}
