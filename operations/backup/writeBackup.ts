import { strToU8 } from 'fflate';

import {
  MANIFEST_PATH,
  MEDIA_PATH_PREFIX,
  RECORDS_PATH,
  assertWithinLimits,
  createManifest,
} from '../../data/backup/manifest';
import {
  getLastRowid,
  getPageAfter,
  listEnvelopeJson,
  listMediaReferences,
} from '../../storage/backup/envelopes';
import { sumBy } from '../../utils/arithmetic';
import { mapInSlices, scaleProgress } from '../../utils/progress';
import { withTemporaryFiles } from '../transfer/withTemporaryFiles';
import { createZipSource, writeZip } from '../transfer/writeZip';
import { assertFreeSpace } from './assertFreeSpace';

import type { ManifestFile } from '../../data/backup/manifest';
import type { Files } from '../../models/services/files';
import type { MediaReference } from '../../storage/backup/envelopes';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';
import type { ZipSource } from '../transfer/writeZip';

// The fractions of the progress bar at which the first two stages end.
const RECORDS_END = 0.1;
const HASHING_END = 0.2;

export type WrittenBackup = {
  sizeBytes: number;
  mediaCount: number;
  /** Files that live records name and that have not reached this device. */
  missingMediaCount: number;
};

/**
 * Writes each envelope as a line, in rowid order, and returns the media that
 * they name. A record that changes meanwhile moves to a later page, so the last
 * line of each record is its state when the last page was read.
 */
async function writeRecords(
  { database, services }: Context,
  uri: string,
  onProgress: OnProgress,
): Promise<MediaReference[]> {
  const references: MediaReference[] = [];
  const writer = services.files.openWriter(uri);
  try {
    let readRowid = 0;
    let lastRowid: number;
    do {
      const page = getPageAfter(readRowid);
      const lines = listEnvelopeJson(database, page);
      references.push(...listMediaReferences(database, page));
      lastRowid = getLastRowid(database);
      [, readRowid] = page;
      if (lines.length > 0) {
        await writer.append(strToU8(`${lines.join('\n')}\n`));
      }
      onProgress(Math.min(readRowid / lastRowid, 1));
    } while (readRowid < lastRowid);
  } finally {
    writer.close();
  }
  return references;
}

function listDistinctIds(references: MediaReference[]): string[] {
  return [...new Set(references.map(({ mediaId }) => mediaId))];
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
export function writeBackup(
  context: Context,
  targetUri: string,
  onProgress?: OnProgress,
): Promise<WrittenBackup> {
  const { files, clock } = context.services;
  return withTemporaryFiles(context, async createTemporaryUri => {
    const recordsUri = createTemporaryUri();
    const references = await writeRecords(
      context,
      recordsUri,
      scaleProgress(onProgress, 0, RECORDS_END),
    );
    const storedIds = new Set(files.listNames('media'));
    const mediaSources = await mapInSlices(
      listDistinctIds(references).filter(id => storedIds.has(id)),
      id =>
        createZipSource(
          files,
          MEDIA_PATH_PREFIX + id,
          files.getUri('media', id),
        ),
    );
    const sources = [
      createZipSource(files, RECORDS_PATH, recordsUri),
      ...mediaSources,
    ];
    assertWithinLimits(sources);
    assertFreeSpace(
      files,
      sumBy(sources, source => source.sizeBytes),
    );

    const hashedFiles = await hashSources(
      files,
      sources,
      scaleProgress(onProgress, RECORDS_END, HASHING_END),
    );
    const manifestUri = createTemporaryUri();
    await files.write(
      manifestUri,
      JSON.stringify(createManifest(clock.getTimeMs(), hashedFiles)),
    );
    const archiveUri = createTemporaryUri();
    await writeZip(
      files,
      archiveUri,
      [createZipSource(files, MANIFEST_PATH, manifestUri), ...sources],
      scaleProgress(onProgress, HASHING_END, 1),
    );
    await files.move(archiveUri, targetUri);

    const missingReferences = references.filter(
      ({ mediaId, isLive }) => isLive && !storedIds.has(mediaId),
    );
    return {
      sizeBytes: files.getSizeBytes(targetUri) ?? 0,
      mediaCount: mediaSources.length,
      missingMediaCount: listDistinctIds(missingReferences).length,
    };
  });
}
