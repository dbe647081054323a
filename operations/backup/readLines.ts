import type { Files } from '../../models/services/files';
import type { OnProgress } from '../../utils/progress';

/** Small, because a chunk's lines are handled without yielding. */
const CHUNK_BYTES = 64 * 1024;

/** Calls `onLine` with each non-empty line of a UTF-8 file, holding one chunk in memory. */
export async function readLines(
  files: Files,
  uri: string,
  onLine: (line: string) => void,
  onProgress: OnProgress,
): Promise<void> {
  const sizeBytes = files.getSizeBytes(uri) ?? 0;
  const decoder = new TextDecoder();
  const reader = files.openReader(uri);
  let partialLine = '';
  try {
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      const chunk = await reader.read(offset, CHUNK_BYTES);
      const lines = decoder.decode(chunk, { stream: true }).split('\n');
      lines[0] = partialLine + lines[0];
      partialLine = lines.pop() ?? '';
      lines.filter(Boolean).forEach(line => onLine(line));
      onProgress((offset + chunk.length) / sizeBytes);
    }
  } finally {
    reader.close();
  }
  if (partialLine) {
    onLine(partialLine);
  }
}
