import { Inflate } from 'fflate';

import { createDamageError, parseEntry } from '../../data/backup/backupErrors';
import {
  END_SEARCH_BYTES,
  LOCAL_HEADER_BYTES,
  findDirectory,
  getDataOffset,
  hasLocalSignature,
  parseDirectory,
} from '../../data/backup/zipHeaders';
import { AppError } from '../../data/errors/AppError';

import type { ZipEntry } from '../../data/backup/zipHeaders';
import type { FileReader, FileWriter } from '../../models/services/files';

const STORED_CHUNK_BYTES = 1024 * 1024;
/** Deflate expands at most 1,032 times, so one chunk yields under 17 MB. */
const COMPRESSED_CHUNK_BYTES = 16 * 1024;
const MAXIMUM_DIRECTORY_BYTES = 16 * 1024 * 1024;

export async function listZipEntries(
  reader: FileReader,
  archiveBytes: number,
): Promise<ZipEntry[]> {
  if (!hasLocalSignature(await reader.read(0, LOCAL_HEADER_BYTES))) {
    throw new AppError('notABackup', 'the file has no zip signature');
  }
  const tailBytes = Math.min(archiveBytes, END_SEARCH_BYTES);
  const directory = findDirectory(
    await reader.read(archiveBytes - tailBytes, tailBytes),
  );
  if (!directory) {
    throw new AppError('backupIncomplete', 'the zip file has no end record');
  }
  const { offset, sizeBytes } = directory;
  if (
    sizeBytes > MAXIMUM_DIRECTORY_BYTES ||
    offset + sizeBytes > archiveBytes
  ) {
    throw createDamageError(
      `the zip directory of ${sizeBytes} bytes at ${offset} is out of range`,
    );
  }
  return parseDirectory(await reader.read(offset, sizeBytes));
}

/** Streams `entry` to `writer`, and stops as soon as it outgrows its declared size. */
export async function extractZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  writer: FileWriter,
): Promise<void> {
  const { path, headerOffset, compressedBytes, isCompressed } = entry;
  const dataOffset =
    headerOffset +
    getDataOffset(await reader.read(headerOffset, LOCAL_HEADER_BYTES));
  const chunkBytes = isCompressed ? COMPRESSED_CHUNK_BYTES : STORED_CHUNK_BYTES;
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate(chunk => outputChunks.push(chunk));
  let outputBytes = 0;

  for (let offset = 0; offset < compressedBytes; offset += chunkBytes) {
    const length = Math.min(chunkBytes, compressedBytes - offset);
    const input = await reader.read(dataOffset + offset, length);
    if (input.length < length) {
      throw createDamageError(`${path} extends past the end of the archive`);
    }
    if (isCompressed) {
      const isLast = offset + length === compressedBytes;
      parseEntry(path, () => inflate.push(input, isLast));
    } else {
      outputChunks.push(input);
    }
    for (const chunk of outputChunks.splice(0)) {
      outputBytes += chunk.length;
      if (outputBytes > entry.sizeBytes) {
        throw createDamageError(
          `${path} expands past its declared ${entry.sizeBytes} bytes`,
        );
      }
      await writer.append(chunk);
    }
  }
}
