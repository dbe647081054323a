import type { Envelope } from '../../models/envelope';
import type { ServerSchemas } from '../../models/sync';

type RecordRow = { envelope: Envelope; sequence: number; deviceId: string };

/** Everything stored under one key. Values are replaced, never mutated. */
export type KeyStore = {
  isDeleted: boolean;
  deviceIds: Set<string>;
  records: Map<string, RecordRow>;
  /** The token of the push that took each sequence number; index 0 is unused. */
  tokens: string[];
  runningTimer: ServerSchemas['SyncTimer'] | null;
  endedTimers: Map<string, 'stopped' | 'superseded'>;
  media: Map<string, Uint8Array>;
};

export class FakeServerError extends Error {
  constructor(
    readonly status: number,
    readonly code: ServerSchemas['Error']['code'],
  ) {
    super(code);
  }
}

export function createKeyStore(): KeyStore {
  return {
    isDeleted: false,
    deviceIds: new Set(),
    records: new Map(),
    tokens: [''],
    runningTimer: null,
    endedTimers: new Map(),
    media: new Map(),
  };
}

export function copyKeyStore(store: KeyStore): KeyStore {
  return {
    ...store,
    deviceIds: new Set(store.deviceIds),
    records: new Map(store.records),
    tokens: [...store.tokens],
    endedTimers: new Map(store.endedTimers),
    media: new Map(store.media),
  };
}

/** The newest checkpoint by default. */
export function formatCheckpoint(
  { tokens }: KeyStore,
  sequence = tokens.length - 1,
): string {
  return sequence === 0 ? '0' : `${sequence}.${tokens[sequence]}`;
}

export function getSequence(checkpoint: string): number {
  return Number(checkpoint.split('.')[0]);
}

export function verifyCheckpoints(
  store: KeyStore,
  ...checkpoints: string[]
): void {
  if (
    checkpoints.some(
      text => text !== formatCheckpoint(store, getSequence(text)),
    )
  ) {
    throw new FakeServerError(409, 'checkpoint_unknown');
  }
}
