import { AppError } from '../errors/AppError';

import type { ErrorCode } from '../errors/errorTexts';

const MAXIMUM_QUOTED_LENGTH = 40;

/** The cause for which one row is refused. `text` is the cell at fault. */
export function createRowError(
  code: Extract<ErrorCode, `importRow${string}`>,
  text = '',
): AppError {
  const value =
    text.length > MAXIMUM_QUOTED_LENGTH
      ? `${text.slice(0, MAXIMUM_QUOTED_LENGTH)}…`
      : text;
  return new AppError(code, `row refused with ${code}; received "${value}"`, {
    value,
  });
}
