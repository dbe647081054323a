/** Calls `apply` only with a value that differs from the last one that it accepted. */
export function skipRepeats<Value>(apply: (value: Value) => Promise<void>) {
  let appliedJson: string | null = null;
  return {
    apply: async (value: Value): Promise<void> => {
      const json = JSON.stringify(value);
      if (json !== appliedJson) {
        appliedJson = null;
        await apply(value);
        appliedJson = json;
      }
    },
    reset: (): void => {
      appliedJson = null;
    },
  };
}
