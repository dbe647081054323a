import { z } from 'zod';

import { mediaIdSchema } from '../../models/media';
import { sumBy } from '../../utils/arithmetic';
import { AppError } from '../errors/AppError';
import { parseEntry } from './backupErrors';

const FORMAT_NAME = 'straight-time-backup';
const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const RECORDS_PATH = 'records.jsonl';
export const MEDIA_PATH_PREFIX = 'media/';

/** Zip without the ZIP64 extension addresses 4 GiB and 65,535 entries. */
const MAXIMUM_TOTAL_BYTES = 4_000_000_000;
const MAXIMUM_FILE_COUNT = 60_000;
/** The manifest and the records are parsed in memory. */
const MAXIMUM_PARSED_BYTES = 200_000_000;

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().positive(),
});

const manifestSchema = headerSchema.extend({
  createdAtMs: z.int().min(0).max(8e15),
  files: z.array(
    z.object({
      path: z.string(),
      sizeBytes: z.int().min(0),
      sha256: z.string(),
    }),
  ),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestFile = Manifest['files'][number];

export function createManifest(
  createdAtMs: number,
  files: ManifestFile[],
): Manifest {
  return { format: FORMAT_NAME, version: FORMAT_VERSION, createdAtMs, files };
}

/** Returns `null` unless `path` names a file directly inside the media directory. */
export function findMediaId(path: string): string | null {
  const name = path.slice(MEDIA_PATH_PREFIX.length);
  return path.startsWith(MEDIA_PATH_PREFIX)
    ? (mediaIdSchema.safeParse(name).data ?? null)
    : null;
}

export function assertWithinLimits(
  files: readonly { path: string; sizeBytes: number }[],
): void {
  const totalBytes = sumBy(files, file => file.sizeBytes);
  const isTooLarge =
    totalBytes > MAXIMUM_TOTAL_BYTES ||
    files.length > MAXIMUM_FILE_COUNT ||
    files.some(
      ({ path, sizeBytes }) =>
        [MANIFEST_PATH, RECORDS_PATH].includes(path) &&
        sizeBytes > MAXIMUM_PARSED_BYTES,
    );
  if (isTooLarge) {
    throw new AppError(
      'backupTooLarge',
      `${files.length} files of ${totalBytes} bytes exceed a backup limit`,
    );
  }
}

/** The version is checked first, because a newer manifest can have any shape. */
export function parseManifest(text: string): Manifest {
  const json = parseEntry<unknown>(MANIFEST_PATH, () => JSON.parse(text));
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw new AppError('notABackup', `manifest format is not ${FORMAT_NAME}`);
  }
  if (header.version > FORMAT_VERSION) {
    throw new AppError(
      'backupTooNew',
      `manifest version must be at most ${FORMAT_VERSION}; received ${header.version}`,
      { version: header.version, supportedVersion: FORMAT_VERSION },
    );
  }
  return parseEntry(MANIFEST_PATH, () => manifestSchema.parse(json));
}
