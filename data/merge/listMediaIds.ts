import { mediaIdSchema } from '../../models/media';

/** Returns the values of all properties named `…MediaId` or `mediaId`, at any depth. */
export function listMediaIds(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([name, child]) =>
    /mediaId$/i.test(name)
      ? (mediaIdSchema.safeParse(child).data ?? [])
      : listMediaIds(child),
  );
}
