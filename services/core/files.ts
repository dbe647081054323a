import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { AppDirectory, Files } from '../../models/services/files';

const OVERWRITE = { overwrite: true };

function openDirectory(name: AppDirectory): Directory {
  const directory =
    name === 'cache'
      ? new Directory(Paths.cache, 'files')
      : new Directory(Paths.document, name);
  directory.create({ idempotent: true });
  return directory;
}

export const files: Files = {
  getUri: (directory, name) => new File(openDirectory(directory), name).uri,
  listNames: directory =>
    openDirectory(directory)
      .list()
      .map(entry => entry.name),
  getSizeBytes: uri => {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  getFreeBytes: () => Paths.availableDiskSpace,
  readBytes: uri => new File(uri).bytes(),
  readText: uri => new File(uri).text(),
  readBase64: uri => new File(uri).base64(),
  computeSha256: uri => new File(uri).digest('SHA-256'),
  write: (uri, content) => new File(uri).write(content),
  copy: (sourceUri, targetUri) =>
    new File(sourceUri).copy(new File(targetUri), OVERWRITE),
  move: (sourceUri, targetUri) =>
    new File(sourceUri).move(new File(targetUri), OVERWRITE),
  remove: uri => {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },
  openReader: uri => {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      read: (offset, length) => {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },
  openWriter: uri => {
    const file = new File(uri);
    file.create(OVERWRITE);
    const handle = file.open(FileMode.WriteOnly);
    return {
      append: bytes => handle.writeBytes(bytes),
      close: () => handle.close(),
    };
  },
};
