import { v5 as createNameUuid } from 'uuid';

const NAMESPACE = '6f1d3c0e-52b7-4a0c-9d55-0c8f4e7b21a3';

/** Returns the same id for the same `parts` on every device. */
export function deriveId(...parts: (string | number)[]): string {
  return createNameUuid(parts.join('|'), NAMESPACE);
}
