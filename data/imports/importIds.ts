import { v5 as createNameBasedUuid } from 'uuid';

import { SOURCE_LABELS } from './columns';

import type { ImportSource } from './types';

const NAMESPACE = '6b0d3c1e-7f52-4a8e-9d34-5c1f0e2a7b96';
const ID_PREFIX = 'imported:';

/** The same key gives the same id on every device, so a file imported on two adds one record. */
export function deriveImportedId(key: string): string {
  // The escape keeps a lone surrogate from failing the UTF-8 encoding.
  return ID_PREFIX + createNameBasedUuid(JSON.stringify(key), NAMESPACE);
}

export function isImportedId(id: string): boolean {
  return id.startsWith(ID_PREFIX);
}

export function formatImportId(source: ImportSource, timeMs: number): string {
  return `${timeMs}:${source}`;
}

export function parseImportId(importId: string): {
  timeMs: number;
  sourceLabel: string;
} {
  const [timeText, source] = importId.split(':');
  return {
    timeMs: Number(timeText) || 0,
    sourceLabel: SOURCE_LABELS[source as ImportSource] ?? SOURCE_LABELS.other,
  };
}
