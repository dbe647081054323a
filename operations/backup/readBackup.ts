import { buf as computeCrc32 } from 'crc-32';
import { strFromU8 } from 'fflate';

import { createDamageError, parseEntry } from '../../data/backup/backupErrors';
import {
  MANIFEST_PATH,
  RECORDS_PATH,
  assertWithinLimits,
  parseManifest,
} from '../../data/backup/manifest';
import { matchManifest } from '../../data/backup/matchManifest';
import {
  getEnvelopeKey,
  readBackupSettings,
} from '../../data/backup/restoredEnvelopes';
import { stripRootDirectory } from '../../data/backup/stripRootDirectory';
import { AppError } from '../../data/errors/AppError';
import { envelopeSchema } from '../../models/envelope';
import { sumBy } from '../../utils/arithmetic';
import { scaleProgress } from '../../utils/progress';
import { withTemporaryFiles } from '../transfer/withTemporaryFiles';
import { assertFreeSpace } from './assertFreeSpace';
import { readLines } from './readLines';
import { extractZipEntry, listZipEntries } from './readZip';

import type { Manifest } from '../../data/backup/manifest';
import type { ListedEntry } from '../../data/backup/matchManifest';
import type { ZipEntry } from '../../data/backup/zipHeaders';
import type { Envelope } from '../../models/envelope';
import type { Settings } from '../../models/records/settings';
import type { FileReader, Files } from '../../models/services/files';
import type { OnProgress } from '../../utils/progress';
import type { Context } from '../context';

/** For the progress bar: how much longer a byte of records takes than a byte of media. */
const RECORDS_WEIGHT = 20;

export type Backup = {
  createdAtMs: number;
  settings: Settings;
  /** The `getEnvelopeKey` of each record. */
  keys: Set<string>;
  mediaCount: number;
};

type ReadOptions = {
  onProgress?: OnProgress;
  /**
   * Receives each record after the checksum of all has matched, and before the
   * media is verified. A later call with the same `key` supersedes an earlier one.
   */
  onEnvelope: (envelope: Envelope, key: string) => void;
  /** Receives each verified media file that this device lacks, and may move it. */
  onNewMedia?: (mediaId: string, uri: string) => Promise<void>;
};

/** Each entry is extracted to `scratchUri` in turn, so no entry path is ever written to. */
type Archive = { files: Files; reader: FileReader; scratchUri: string };

async function extractEntry(archive: Archive, entry: ZipEntry): Promise<void> {
  const writer = archive.files.openWriter(archive.scratchUri);
  try {
    await extractZipEntry(archive.reader, entry, writer);
  } finally {
    writer.close();
  }
}

async function extractVerifiedEntry(
  archive: Archive,
  entry: ListedEntry,
): Promise<void> {
  await extractEntry(archive, entry);
  const sha256 = await archive.files.computeSha256(archive.scratchUri);
  if (sha256 !== entry.sha256) {
    throw createDamageError(
      `SHA-256 of ${entry.path} must be ${entry.sha256}; received ${sha256}`,
    );
  }
}

async function readManifest(
  archive: Archive,
  entries: ZipEntry[],
): Promise<Manifest> {
  const entry = entries.find(({ path }) => path === MANIFEST_PATH);
  if (!entry) {
    throw new AppError('notABackup', `the archive has no ${MANIFEST_PATH}`);
  }
  await extractEntry(archive, entry);
  const bytes = await archive.files.readBytes(archive.scratchUri);
  if (computeCrc32(bytes) !== entry.crc32) {
    throw createDamageError(`CRC-32 of ${MANIFEST_PATH} does not match`);
  }
  return parseManifest(strFromU8(bytes));
}

async function readRecords(
  archive: Archive,
  entry: ListedEntry,
  onEnvelope: ReadOptions['onEnvelope'],
  onProgress: OnProgress,
): Promise<Pick<Backup, 'settings' | 'keys'>> {
  const keys = new Set<string>();
  let settings = readBackupSettings();
  function readLine(json: string): void {
    const envelope = parseEntry(RECORDS_PATH, () =>
      envelopeSchema.parse(JSON.parse(json)),
    );
    const key = getEnvelopeKey(envelope);
    keys.add(key);
    if (envelope.collection === 'settings') {
      settings = readBackupSettings(envelope.fields);
    }
    onEnvelope(envelope, key);
  }
  await extractVerifiedEntry(archive, entry);
  await readLines(archive.files, archive.scratchUri, readLine, onProgress);
  return { settings, keys };
}

async function readArchive(
  archive: Archive,
  entries: ZipEntry[],
  { onProgress, onEnvelope, onNewMedia }: ReadOptions,
): Promise<Backup> {
  const { files, scratchUri } = archive;
  assertWithinLimits(entries);
  const manifest = await readManifest(archive, entries);
  const { records, media } = matchManifest(manifest, entries);
  const storedIds = new Set(files.listNames('media'));
  const newMedia = media.filter(({ mediaId }) => !storedIds.has(mediaId));
  assertFreeSpace(
    files,
    sumBy([records, ...newMedia], entry => entry.sizeBytes),
  );

  const recordsCost = records.sizeBytes * RECORDS_WEIGHT;
  const mediaCost = sumBy(media, entry => entry.sizeBytes);
  const recordsShare = recordsCost / (recordsCost + mediaCost || 1);
  const content = await readRecords(
    archive,
    records,
    onEnvelope,
    scaleProgress(onProgress, 0, recordsShare),
  );
  const onMediaProgress = scaleProgress(onProgress, recordsShare, 1);
  for (const [index, entry] of media.entries()) {
    await extractVerifiedEntry(archive, entry);
    if (!storedIds.has(entry.mediaId)) {
      await onNewMedia?.(entry.mediaId, scratchUri);
    }
    onMediaProgress((index + 1) / media.length);
  }
  const { createdAtMs } = manifest;
  return { ...content, createdAtMs, mediaCount: media.length };
}

/** Reads the backup at `uri` and verifies every file in it. */
export async function readBackup(
  context: Context,
  uri: string,
  options: ReadOptions,
): Promise<Backup> {
  const { files } = context.services;
  const archiveBytes = files.getSizeBytes(uri);
  if (archiveBytes === null) {
    throw new AppError('fileMissing', `uri ${uri} does not exist`);
  }
  const reader = files.openReader(uri);
  try {
    const entries = stripRootDirectory(
      await listZipEntries(reader, archiveBytes),
    );
    return await withTemporaryFiles(context, createTemporaryUri =>
      readArchive(
        { files, reader, scratchUri: createTemporaryUri() },
        entries,
        options,
      ),
    );
  } finally {
    reader.close();
  }
}
