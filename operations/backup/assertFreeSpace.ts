import { AppError } from '../../data/errors/AppError';

import type { Files } from '../../models/services/files';

/** Left free for the database's journal and for the system. */
const RESERVED_BYTES = 20_000_000;

export function assertFreeSpace(files: Files, sizeBytes: number): void {
  const missingBytes = sizeBytes + RESERVED_BYTES - files.getFreeBytes();
  if (missingBytes > 0) {
    throw new AppError(
      'notEnoughSpace',
      `${missingBytes} more free bytes are required`,
      { megabytes: Math.ceil(missingBytes / 1e6) },
    );
  }
}
