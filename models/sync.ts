import type { components } from './api.generated';

export type ServerSchemas = components['schemas'];

/** What a device needs to reach its records. `address` has no trailing slash. */
export type SyncCredentials = { address: string; key: string };

export type SyncPhase = 'paused' | 'syncing' | 'synced' | 'error';

/** Why the server will not take a record or a file until it changes. */
export type RejectionCode = 'invalid' | 'tooLarge';

export type ConflictInvoice = {
  id: string;
  number: number;
  isSent: boolean;
};

/** A state that only the user can resolve. `id` is the same on every device. */
export type SyncConflict = { id: string; invoices: ConflictInvoice[] } & (
  | { kind: 'duplicateNumber' | 'paidVoidInvoice' }
  | { kind: 'doubleBilling'; recordCount: number }
  | {
      kind: 'billedRecordChanged';
      recordId: string;
      isRecordDeleted: boolean;
    }
);

/** A record with the names that identify it to the user. */
export type RecordReference = {
  collection: string;
  id: string;
  /** Unvalidated: the record may be deleted, or from a newer version. */
  fields: Record<string, unknown>;
  projectName: string | null;
};
