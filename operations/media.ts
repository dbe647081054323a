import type { Context } from './context';

/** The name under which `database.changes` reports that a media file arrived. */
export const MEDIA = 'media';

export function getMediaType(mediaId: string): string {
  if (mediaId.endsWith('.pdf')) {
    return 'application/pdf';
  }
  return mediaId.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

/** Copies a file into the media directory and returns its media id. */
export async function addMedia(
  { services }: Context,
  sourceUri: string,
  extension: 'jpg' | 'png' | 'pdf',
): Promise<string> {
  const mediaId = `${services.createId()}.${extension}`;
  await services.files.copy(sourceUri, services.files.getUri('media', mediaId));
  return mediaId;
}

/** Returns `null` while the file has not reached this device. */
export async function readMediaDataUri(
  { services: { files } }: Context,
  mediaId: string,
): Promise<string | null> {
  const uri = files.getUri('media', mediaId);
  if (files.getSizeBytes(uri) === null) {
    return null;
  }
  return `data:${getMediaType(mediaId)};base64,${await files.readBase64(uri)}`;
}
