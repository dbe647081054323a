import { MANIFEST_PATH } from './manifest';

import type { ZipEntry } from './zipHeaders';

/**
 * Returns the entries of the directory that holds the manifest, with paths
 * relative to it. Finder, Files and Explorer add that directory when they zip
 * an extracted backup, and some Windows tools separate paths with backslashes.
 */
export function stripRootDirectory(entries: ZipEntry[]): ZipEntry[] {
  const normalizedEntries = entries.map(entry => ({
    ...entry,
    path: entry.path.replace(/\\/g, '/'),
  }));
  const manifestPath = normalizedEntries
    .map(({ path }) => path)
    .find(path => path === MANIFEST_PATH || path.endsWith(`/${MANIFEST_PATH}`));
  const rootPath = manifestPath?.slice(0, -MANIFEST_PATH.length) ?? '';
  return normalizedEntries
    .filter(({ path }) => path.startsWith(rootPath))
    .map(entry => ({ ...entry, path: entry.path.slice(rootPath.length) }));
}
