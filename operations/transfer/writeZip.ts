import { buf as computeCrc32 } from 'crc-32';
import { Deflate, Zip } from 'fflate';

import type { ZipInputFile } from 'fflate';
import { sumBy } from '../../utils/arithmetic';

import type { Files } from '../../models/services/files';
import type { OnProgress } from '../../utils/progress';

/** `id` is the zip compression method. `costPerByte` weights the progress bar. */
const STORE_METHOD = { id: 0, chunkBytes: 512 * 1024, costPerByte: 1 };
/** The chunk is small, because it is deflated without yielding. */
const DEFLATE_METHOD = { id: 8, chunkBytes: 64 * 1024, costPerByte: 12 };

const INCOMPRESSIBLE_PATH = /\.(jpg|png|pdf)$/;

export type ZipSource = {
  path: string;
  uri: string;
  sizeBytes: number;
};

type Encoder = { push: (chunk: Uint8Array, isLast: boolean) => void };

export function createZipSource(
  files: Files,
  path: string,
  uri: string,
): ZipSource {
  return { path, uri, sizeBytes: files.getSizeBytes(uri) ?? 0 };
}

function getMethod({ path }: ZipSource) {
  return INCOMPRESSIBLE_PATH.test(path) ? STORE_METHOD : DEFLATE_METHOD;
}

/**
 * Level 1 already shrinks records to a tenth. The parts of an export are small,
 * so they use level 0, which streaming readers accept unlike `STORE_METHOD`.
 */
function getDeflateLevel({ path }: ZipSource): 0 | 1 {
  return path.endsWith('.csv') ? 0 : 1;
}

/** fflate's own entry classes are not used, because their CRC-32 is slower than `computeCrc32`. */
function addEntry(zip: Zip, source: ZipSource): Encoder {
  const method = getMethod(source);
  const entry: ZipInputFile = {
    filename: source.path,
    compression: method.id,
    size: 0,
    crc: 0,
  };
  zip.add(entry);
  const emitChunk: Encoder['push'] = (chunk, isLast) =>
    entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isLast);
  const encoder: Encoder =
    method === DEFLATE_METHOD
      ? new Deflate({ level: getDeflateLevel(source) }, emitChunk)
      : { push: emitChunk };
  return {
    push: (chunk, isLast) => {
      entry.size += chunk.length;
      entry.crc = computeCrc32(chunk, entry.crc);
      encoder.push(chunk, isLast);
    },
  };
}

/** Streams `sources` into a zip file at `uri`, holding one chunk in memory. */
export async function writeZip(
  files: Files,
  uri: string,
  sources: ZipSource[],
  onProgress?: OnProgress,
): Promise<void> {
  const totalCost = sumBy(
    sources,
    source => source.sizeBytes * getMethod(source).costPerByte,
  );
  let completedCost = 0;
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
    const { chunkBytes, costPerByte } = getMethod(source);
    const encoder = addEntry(zip, source);
    const reader = files.openReader(source.uri);
    try {
      for (let offset = 0; offset < source.sizeBytes; offset += chunkBytes) {
        const chunk = await reader.read(offset, chunkBytes);
        encoder.push(chunk, false);
        await flushChunks();
        completedCost += chunk.length * costPerByte;
        onProgress?.(completedCost / totalCost);
      }
      encoder.push(new Uint8Array(), true);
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
