/** Each changed record as it was and as it is. */
export function listVersions<Record>(
  changes: { before: Record | null; after: Record | null }[],
): Record[] {
  return changes
    .flatMap(({ before, after }) => [before, after])
    .filter(record => record !== null);
}
