import {
  MANIFEST_PATH,
  MEDIA_PATH_PREFIX,
  RECORDS_PATH,
  assertWithinLimits,
  createManifest,
} from '../../data/backup/manifest';
import {
  listEnvelopeJson,
  listReferencedMediaIds,
} from '../../storage/backup/envelopes';
import { sumBy } from '../../utils/arithmetic';
import { scaleProgress } from '../../utils/progress';
import { assertFreeSpace } from './assertFreeSpace';
import { writeZip } from './writeZip';

import type { ZipSource } from './writeZip';
import type { ManifestFile } from '../../data/backup/manifest';
import type { Files } from '../../models/services/files';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';

/** The share of the progress bar that hashing takes. */
const HASHING_SHARE = 0.15;

export type WrittenBackup = {
  sizeBytes: number;
  mediaCount: number;
  /** Files that live records name and that have not reached this device. */
  missingMediaCount: number;
};

function createSource(files: Files, path: string, uri: string): ZipSource {
  return {
    path,
    uri,
    sizeBytes: files.getSizeBytes(uri) ?? 0,
    // Images and PDFs are already compressed.
    isCompressed: !path.startsWith(MEDIA_PATH_PREFIX),
  };
}

async function hashSources(
  files: Files,
  sources: ZipSource[],
  onProgress: OnProgress,
): Promise<ManifestFile[]> {
  const hashedFiles: ManifestFile[] = [];
  for (const { path, uri, sizeBytes } of sources) {
    const sha256 = await files.computeSha256(uri);
    hashedFiles.push({ path, sizeBytes, sha256 });
    onProgress(hashedFiles.length / sources.length);
  }
  return hashedFiles;
}

/** Writes all envelopes and their media to `targetUri`, which appears only when complete. */
export async function writeBackup(
  { database, services }: Context,
  targetUri: string,
  onProgress?: OnProgress,
): Promise<WrittenBackup> {
  const { files, clock, createId } = services;
  const createTemporaryUri = () => files.getUri('cache', `${createId()}.tmp`);
  const recordsUri = createTemporaryUri();
  const manifestUri = createTemporaryUri();
  const archiveUri = createTemporaryUri();

  // No await separates these reads, so they see one state of the database.
  const recordsText = listEnvelopeJson(database).join('\n');
  const mediaIds = listReferencedMediaIds(database);
  const storedIds = new Set(files.listNames('media'));
  const mediaSources = [...mediaIds.all]
    .filter(id => storedIds.has(id))
    .map(id =>
      createSource(files, MEDIA_PATH_PREFIX + id, files.getUri('media', id)),
    );

  try {
    await files.write(recordsUri, recordsText);
    const sources = [
      createSource(files, RECORDS_PATH, recordsUri),
      ...mediaSources,
    ];
    assertWithinLimits(sources);
    assertFreeSpace(
      files,
      sumBy(sources, source => source.sizeBytes),
    );
    const manifest = createManifest(
      clock.getTimeMs(),
      await hashSources(
        files,
        sources,
        scaleProgress(onProgress, 0, HASHING_SHARE),
      ),
    );
    await files.write(manifestUri, JSON.stringify(manifest));
    await writeZip(
      files,
      archiveUri,
      [createSource(files, MANIFEST_PATH, manifestUri), ...sources],
      scaleProgress(onProgress, HASHING_SHARE, 1),
    );
    await files.move(archiveUri, targetUri);
  } finally {
    [recordsUri, manifestUri, archiveUri].forEach(uri => files.remove(uri));
  }
  return {
    sizeBytes: files.getSizeBytes(targetUri) ?? 0,
    mediaCount: mediaSources.length,
    missingMediaCount: [...mediaIds.live].filter(id => !storedIds.has(id))
      .length,
  };
}
