import type { ErrorCode } from './errorTexts';

type ErrorDetails = Record<string, string | number>;

/**
 * An expected failure. `message` is for developers; the user's text is looked
 * up by `code`, with each `{name}` in it replaced from `details`.
 */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

/** An error as plain data, which the store can hold. */
export type Failure = {
  code: ErrorCode;
  message: string;
  details: ErrorDetails;
};

function isFailure(error: unknown): error is Failure {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'details' in error
  );
}

const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

export function toFailure(error: unknown): Failure {
  if (isFailure(error)) {
    return { code: error.code, message: error.message, details: error.details };
  }
  const message = error instanceof Error ? error.message : String(error);
  const code = STORAGE_FULL_PATTERN.test(message)
    ? 'storageFull'
    : 'unexpected';
  return { code, message, details: {} };
}
