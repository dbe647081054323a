import { AppError } from '../errors/AppError';

export function createDamageError(reason: string): AppError {
  return new AppError('backupDamaged', reason);
}

/** Reports any exception of `parse` as damage to the archive entry `path`. */
export function parseEntry<Result>(path: string, parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw createDamageError(`${path} cannot be parsed: ${String(error)}`);
  }
}
