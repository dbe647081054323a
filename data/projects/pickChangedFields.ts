/** Omits the fields of `edited` that equal `original`, so that saving keeps a synced edit of them. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([name, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(original[name as keyof Fields]),
    ),
  ) as Partial<Fields>;
}
