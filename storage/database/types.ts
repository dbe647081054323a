import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type {
  Collection,
  RecordChange,
  RecordOf,
} from '../../models/collections';
import type { Clock, Envelope } from '../../models/envelope';
import type { ExecuteSql } from '../../models/services/coreServices';
import type { Emitter } from '../../utils/createEmitter';
import type { OnProgress } from '../../utils/progress';
import type { Steps } from '../../utils/steps';

/** What repositories read through. Both `Database` and `Transaction` are one. */
export type Reader = {
  orm: Pick<
    ExpoSQLiteDatabase,
    'select' | 'selectDistinct' | 'with' | '$with' | 'all' | 'get' | 'values'
  >;
  executeSql: ExecuteSql;
};

export type ChangeSet = {
  list: <C extends Collection>(collection: C) => RecordChange<C>[];
};

/** Local tables computed from records, in the transaction that changes them. */
export type DerivedIndex = {
  tables: SQLiteTable[];
  /** Returns steps if a restore or an import would make it run long. */
  update: (transaction: Transaction, changes: ChangeSet) => Steps | void;
};

/** Stamps field clocks, keeps tombstones and fills the outbox. */
export type RecordWriter = {
  /** Creates or replaces a record. Only changed fields get a new clock. */
  save: <C extends Collection>(collection: C, record: RecordOf<C>) => void;
  /** Sets some fields. Creates a missing record if defaults supply the rest. */
  update: <C extends Collection>(
    collection: C,
    id: string,
    fields: Partial<Omit<RecordOf<C>, 'id'>>,
  ) => void;
  /** Creates a generated record with the minimum clock, unless its id was ever used. */
  seed: <C extends Collection>(collection: C, record: RecordOf<C>) => void;
  remove: (collection: string, id: string) => void;
  /** Undoes `remove`. */
  restore: (collection: string, id: string) => void;
};

export type EnvelopeWriter = {
  createClock: () => Clock;
  /** Makes every later clock greater than `clock`. */
  observeClock: (clock: Clock) => void;
  /** Merges into the stored envelope. Returns whether that changed. */
  mergeEnvelope: (
    envelope: Envelope,
    options: { isQueued: boolean },
  ) => boolean;
  /** Replaces the stored envelope. */
  putEnvelope: (envelope: Envelope, options: { isQueued: boolean }) => void;
  /** Writes the record of a stored envelope to its collection table. */
  indexEnvelope: (envelope: Envelope) => void;
};

export type Transaction = RecordWriter &
  EnvelopeWriter & {
    /** Writes local tables only; synced records go through the methods. */
    orm: Omit<ExpoSQLiteDatabase, 'transaction'>;
    executeSql: ExecuteSql;
    /** Runs before the commit. Call it earlier to read derived tables after a write. */
    updateIndexes: () => void;
    updateIndexesInSteps: () => Steps;
  };

type Synchronous<Result> = Result extends Promise<unknown> ? never : unknown;

export type Database = Reader & {
  deviceId: string;
  /**
   * Commits `callback` whole or not at all. A nested call joins the outer
   * transaction, so its error must not be caught there. An async callback is a
   * type error: the commit would precede its writes.
   */
  write: <Result>(
    callback: (transaction: Transaction) => Result & Synchronous<Result>,
  ) => Result;
  /**
   * A long `write` that pauses between steps, so that the screen keeps drawing.
   * Any other use of the database during a pause first runs the remaining steps
   * and commits. End the steps with those of `updateIndexesInSteps`.
   */
  writeInSteps: <Result>(
    createSteps: (transaction: Transaction) => Steps<Result>,
    onProgress?: OnProgress,
  ) => Promise<Result>;
  /** Emits the names of the tables that each commit changed. */
  changes: Emitter<string[]>;
  /** Returns the result of `read` with the names of the tables that it read. */
  trackReads: <Result>(read: () => Result) => {
    result: Result;
    tableNames: string[];
  };
};
