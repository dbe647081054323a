import { AppError } from '../../data/errors/AppError';
import type { ErrorCode } from '../../data/errors/errorTexts';
import type { ServerSchemas } from '../../models/sync';

type ServerErrorCode = ServerSchemas['Error']['code'];

const CODES_BY_SERVER_CODE: Partial<Record<ServerErrorCode, ErrorCode>> = {
  key_deleted: 'syncKeyDeleted',
  key_limit_reached: 'syncKeyLimit',
  storage_limit_reached: 'syncServerFull',
};

function getErrorCode(status: number, serverCode: string | null): ErrorCode {
  if (status === 429) {
    return 'syncServerBusy';
  }
  if (status >= 500) {
    return 'syncServerFailed';
  }
  if (serverCode === null && status === 404) {
    return 'syncResponseInvalid';
  }
  return CODES_BY_SERVER_CODE[serverCode as ServerErrorCode] ?? 'syncRefused';
}

/** A response with an error status. `serverCode` is `null` when a proxy sent it. */
export class ServerError extends AppError {
  constructor(
    requestName: string,
    readonly status: number,
    readonly serverCode: string | null,
    readonly retryAfterMs: number,
  ) {
    super(
      getErrorCode(status, serverCode),
      `${requestName} returned status ${status} with code ${serverCode}`,
      { status },
    );
  }
}

export function hasServerCode(error: unknown, code: ServerErrorCode): boolean {
  return error instanceof ServerError && error.serverCode === code;
}

/** A proxy in front of the server answers 413 without the server's error body. */
export function isTooLarge(error: unknown): boolean {
  return error instanceof ServerError && error.status === 413;
}
