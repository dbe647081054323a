import { strFromU8, strToU8 } from 'fflate';
import type { Files } from '../../../models/services/files';

/** `contents` maps each URI to its bytes. */
export function createFakeFiles(contents: Map<string, Uint8Array>): Files {
  function readFile(uri: string): Uint8Array {
    const bytes = contents.get(uri);
    if (!bytes) {
      throw new Error(`uri ${uri} does not exist`);
    }
    return bytes;
  }
  const getUri: Files['getUri'] = (directory, name) =>
    `file:///${directory}/${name}`;

  return {
    getUri,
    listNames: directory => {
      const prefix = getUri(directory, '');
      return [...contents.keys()]
        .filter(uri => uri.startsWith(prefix))
        .map(uri => uri.slice(prefix.length));
    },
    getSizeBytes: uri => contents.get(uri)?.length ?? null,
    getFreeBytes: () => 64e9,
    readBytes: async uri => readFile(uri),
    readText: async uri => strFromU8(readFile(uri)),
    readBase64: async uri => btoa(strFromU8(readFile(uri), true)),
    computeSha256: async uri => {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        readFile(uri).slice(),
      );
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    write: async (uri, content) => {
      contents.set(
        uri,
        typeof content === 'string' ? strToU8(content) : content,
      );
    },
    copy: async (sourceUri, targetUri) => {
      contents.set(targetUri, readFile(sourceUri));
    },
    move: async (sourceUri, targetUri) => {
      contents.set(targetUri, readFile(sourceUri));
      contents.delete(sourceUri);
    },
    remove: uri => {
      contents.delete(uri);
    },
    openReader: uri => ({
      read: async (offset, length) =>
        readFile(uri).slice(offset, offset + length),
      close: () => undefined,
    }),
    openWriter: uri => {
      const chunks: Uint8Array[] = [];
      contents.set(uri, new Uint8Array());
      return {
        append: async bytes => {
          chunks.push(bytes.slice());
        },
        close: () => {
          const size = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
          const bytes = new Uint8Array(size);
          let offset = 0;
          for (const chunk of chunks) {
            bytes.set(chunk, offset);
            offset += chunk.length;
          }
          contents.set(uri, bytes);
        },
      };
    },
  };
}
