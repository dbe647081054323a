import type { components } from './api.generated';
import type { Amount } from './money';

export type ServerSchemas = components['schemas'];

/** What a device needs to reach its records. `address` has no trailing slash. */
export type SyncCredentials = { address: string; key: string };

/** Why the server will not take a record or a file until it changes. */
export type RejectionCode = 'invalid' | 'tooLarge';

/** A record with what identifies it to the user. */
export type RecordReference = {
  collection: string;
  id: string;
  /** Unvalidated: the record may be deleted, or from a newer version. */
  fields: Record<string, unknown>;
  isDeleted: boolean;
  projectName: string | null;
};

/** A record, or a file of it, that cannot be synced. */
export type SyncProblem = {
  record: RecordReference;
  subject: 'record' | 'file';
  code: RejectionCode | 'unreadable';
};

export type ConflictInvoice = {
  id: string;
  number: number;
  clientName: string;
  total: Amount;
  isSent: boolean;
};

/** A state that only the user can resolve. `id` is the same on every device. */
export type SyncConflict = {
  id: string;
  kind:
    | 'duplicateNumber'
    | 'doubleBilling'
    | 'repeatedCharge'
    | 'billedRecordChanged'
    | 'paidVoidInvoice';
  invoices: ConflictInvoice[];
  records: RecordReference[];
};

type FieldComparison = {
  name: string;
  replacedValue: unknown;
  currentValue: unknown;
};

/** In `comparisons`, the id of a client, group or project is replaced by its name. */
export type ReplacedEditView = {
  id: string;
  record: RecordReference;
  editedAtMs: number;
  comparisons: FieldComparison[];
};
