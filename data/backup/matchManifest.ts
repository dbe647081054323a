import { AppError } from '../errors/AppError';
import { createDamageError } from './backupErrors';
import { RECORDS_PATH, findMediaId } from './manifest';

import type { Manifest } from './manifest';
import type { ZipEntry } from './zipHeaders';

export type ListedEntry = ZipEntry & { sha256: string };

type ListedEntries = {
  records: ListedEntry;
  media: (ListedEntry & { mediaId: string })[];
};

function createUnsafePathError(path: string): AppError {
  return new AppError(
    'backupUnsafePath',
    `path must be ${RECORDS_PATH} or a file in the media directory; received ${path}`,
  );
}

function isEscapingPath(path: string): boolean {
  return /^\/|(^|\/)\.\.(\/|$)/.test(path);
}

/** Pairs each file of the manifest with its zip entry. Other entries are never extracted. */
export function matchManifest(
  manifest: Manifest,
  entries: ZipEntry[],
): ListedEntries {
  const escapingEntry = entries.find(({ path }) => isEscapingPath(path));
  if (escapingEntry) {
    throw createUnsafePathError(escapingEntry.path);
  }
  const entriesByPath = new Map(entries.map(entry => [entry.path, entry]));
  const filesByPath = new Map(manifest.files.map(file => [file.path, file]));

  function getListedEntry(path: string): ListedEntry {
    const entry = entriesByPath.get(path);
    const file = filesByPath.get(path);
    if (!entry || !file || entry.sizeBytes !== file.sizeBytes) {
      throw createDamageError(`${path} is missing or has the wrong size`);
    }
    return { ...entry, sha256: file.sha256 };
  }

  return {
    records: getListedEntry(RECORDS_PATH),
    media: [...filesByPath.keys()]
      .filter(path => path !== RECORDS_PATH)
      .map(path => {
        const mediaId = findMediaId(path);
        if (!mediaId) {
          throw createUnsafePathError(path);
        }
        return { ...getListedEntry(path), mediaId };
      }),
  };
}
