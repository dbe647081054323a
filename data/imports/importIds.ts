import { deriveId } from '../sync/deriveId';
import { SOURCE_LABELS } from './columns';

import type { ImportSource } from './types';

const ID_PREFIX = 'imported:';

/** The same key gives the same id on every device, so a file imported on two adds one record. */
export function deriveImportedId(key: string): string {
  return ID_PREFIX + deriveId(key);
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
