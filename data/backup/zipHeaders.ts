import { strFromU8 } from 'fflate';

import { createDamageError, parseEntry } from './backupErrors';

// fflate's streaming reader finds the end of an entry by searching for a
// signature, which a photo or PDF can contain, and its other reader needs the
// whole archive in memory. These functions read the central directory instead.
// The offsets are those of PKWARE's APPNOTE, sections 4.3.7 to 4.3.16.

const LOCAL_SIGNATURE = 0x04034b50;
const DIRECTORY_SIGNATURE = 0x02014b50;
const END_SIGNATURE = 0x06054b50;
const DIRECTORY_HEADER_BYTES = 46;
const END_RECORD_BYTES = 22;
const MAXIMUM_COMMENT_BYTES = 65_535;

export const LOCAL_HEADER_BYTES = 30;
export const END_SEARCH_BYTES = END_RECORD_BYTES + MAXIMUM_COMMENT_BYTES;

export type ZipEntry = {
  path: string;
  isCompressed: boolean;
  crc32: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
};

type DirectoryLocation = { offset: number; sizeBytes: number };

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function hasLocalSignature(header: Uint8Array): boolean {
  return (
    header.length >= 4 &&
    createView(header).getUint32(0, true) === LOCAL_SIGNATURE
  );
}

/** Returns the distance from an entry's local header to its data. */
export function getDataOffset(header: Uint8Array): number {
  if (header.length < LOCAL_HEADER_BYTES || !hasLocalSignature(header)) {
    throw createDamageError('a local zip header is invalid');
  }
  const view = createView(header);
  return (
    LOCAL_HEADER_BYTES + view.getUint16(26, true) + view.getUint16(28, true)
  );
}

/** `tail` is the end of the archive. Returns `null` when it has no end record. */
export function findDirectory(tail: Uint8Array): DirectoryLocation | null {
  const view = createView(tail);
  for (let index = tail.length - END_RECORD_BYTES; index >= 0; index -= 1) {
    const isEndRecord =
      view.getUint32(index, true) === END_SIGNATURE &&
      index + END_RECORD_BYTES + view.getUint16(index + 20, true) ===
        tail.length;
    if (isEndRecord) {
      return {
        sizeBytes: view.getUint32(index + 12, true),
        offset: view.getUint32(index + 16, true),
      };
    }
  }
  return null;
}

export function parseDirectory(directory: Uint8Array): ZipEntry[] {
  return parseEntry('the zip directory', () => {
    const view = createView(directory);
    const entries: ZipEntry[] = [];
    let offset = 0;
    while (offset < directory.length) {
      if (view.getUint32(offset, true) !== DIRECTORY_SIGNATURE) {
        throw new Error(`no signature at offset ${offset}`);
      }
      const pathStart = offset + DIRECTORY_HEADER_BYTES;
      const pathEnd = pathStart + view.getUint16(offset + 28, true);
      entries.push({
        path: strFromU8(directory.subarray(pathStart, pathEnd), true),
        isCompressed: view.getUint16(offset + 10, true) !== 0,
        crc32: view.getInt32(offset + 16, true),
        compressedBytes: view.getUint32(offset + 20, true),
        sizeBytes: view.getUint32(offset + 24, true),
        headerOffset: view.getUint32(offset + 42, true),
      });
      const extraBytes = view.getUint16(offset + 30, true);
      const commentBytes = view.getUint16(offset + 32, true);
      offset = pathEnd + extraBytes + commentBytes;
    }
    return entries;
  });
}
