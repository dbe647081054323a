import { toFailure } from './AppError';
import { ERROR_TEXTS } from './errorTexts';

/** Returns what the user reads for a thrown error or a `Failure`. */
export function getErrorText(error: unknown): string {
  const { code, details } = toFailure(error);
  return (ERROR_TEXTS[code] ?? ERROR_TEXTS.unexpected).replace(
    /\{(\w+)\}/g,
    (_, name: string) => String(details[name]),
  );
}
