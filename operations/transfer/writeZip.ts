import { Zip } from 'fflate';

import type { ZipInputFile } from 'fflate';
import { sumBy } from '../../utils/arithmetic';
import { computeCrc32 } from '../../utils/crc32';

import type { Files } from '../../models/services/files';
import type { OnProgress } from '../../utils/progress';

const CHUNK_BYTES = 512 * 1024;
const NO_COMPRESSION = 0;

export type ZipSource = {
  path: string;
  uri: string;
  sizeBytes: number;
};

export function createZipSource(
  files: Files,
  path: string,
  uri: string,
): ZipSource {
  return { path, uri, sizeBytes: files.getSizeBytes(uri) ?? 0 };
}

/**
 * Streams `sources` into a zip file at `uri`, holding one chunk in memory.
 * Nothing is compressed: in JavaScript that takes several times as long, and
 * photos and PDFs do not shrink.
 */
export async function writeZip(
  files: Files,
  uri: string,
  sources: ZipSource[],
  onProgress?: OnProgress,
): Promise<void> {
  const totalBytes = sumBy(sources, source => source.sizeBytes);
  let completedBytes = 0;
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });
  const writer = files.openWriter(uri);

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await writer.append(chunk);
    }
  }

  async function addSource(source: ZipSource): Promise<void> {
    const entry: ZipInputFile = {
      filename: source.path,
      compression: NO_COMPRESSION,
      size: 0,
      crc: 0,
    };
    zip.add(entry);
    const reader = files.openReader(source.uri);
    try {
      for (let offset = 0; offset < source.sizeBytes; offset += CHUNK_BYTES) {
        const chunk = await reader.read(offset, CHUNK_BYTES);
        entry.size += chunk.length;
        entry.crc = computeCrc32(chunk, entry.crc);
        entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
        await flushChunks();
        completedBytes += chunk.length;
        onProgress?.(completedBytes / totalBytes);
      }
      entry.ondata?.(null, new Uint8Array(), true);
    } finally {
      reader.close();
    }
  }

  try {
    for (const source of sources) {
      await addSource(source);
    }
    zip.end();
    await flushChunks();
  } finally {
    writer.close();
  }
}
