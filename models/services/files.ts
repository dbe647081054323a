/** `cache` may be emptied by the system; the others persist. */
export type AppDirectory = 'media' | 'backups' | 'downloads' | 'cache';

export type FileReader = {
  /** Returns fewer than `length` bytes at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => void;
};

export type FileWriter = {
  append: (bytes: Uint8Array) => Promise<void>;
  close: () => void;
};

/** Writing, copying and moving replace an existing file. */
export type Files = {
  /** A URI can change between launches, so records store only the name. */
  getUri: (directory: AppDirectory, name: string) => string;
  listNames: (directory: AppDirectory) => string[];
  /** Returns `null` for a missing file. */
  getSizeBytes: (uri: string) => number | null;
  getFreeBytes: () => number;
  readBytes: (uri: string) => Promise<Uint8Array>;
  readText: (uri: string) => Promise<string>;
  readBase64: (uri: string) => Promise<string>;
  /** Returns lowercase hexadecimal. */
  computeSha256: (uri: string) => Promise<string>;
  write: (uri: string, content: string | Uint8Array) => Promise<void>;
  copy: (sourceUri: string, targetUri: string) => Promise<void>;
  move: (sourceUri: string, targetUri: string) => Promise<void>;
  /** Does nothing for a missing file. */
  remove: (uri: string) => void;
  openReader: (uri: string) => FileReader;
  openWriter: (uri: string) => FileWriter;
};
