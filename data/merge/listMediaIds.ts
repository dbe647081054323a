import { mediaIdSchema } from '../../models/media';

// Fills one array, because it visits every value of every pulled or backed-up record.
function collectMediaIds(parent: object, mediaIds: string[]): void {
  for (const name of Object.keys(parent)) {
    const value = (parent as Record<string, unknown>)[name];
    if (typeof value === 'object' && value !== null) {
      collectMediaIds(value, mediaIds);
    } else if (
      typeof value === 'string' &&
      (name === 'mediaId' || name.endsWith('MediaId')) &&
      mediaIdSchema.safeParse(value).success
    ) {
      mediaIds.push(value);
    }
  }
}

/** Returns the values of all properties named `…MediaId` or `mediaId`, at any depth. */
export function listMediaIds(value: unknown): string[] {
  const mediaIds: string[] = [];
  collectMediaIds([value], mediaIds);
  return mediaIds;
}
