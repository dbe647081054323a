import type { ChangeSet } from './types';
import type { Collection, RecordChange } from '../../models/collections';

export type ChangeLog = {
  add: (
    collection: Collection,
    id: string,
    change: RecordChange<Collection>,
  ) => void;
  /** Returns one change per record since the last call. */
  takeChanges: () => ChangeSet;
};

type ChangesById = Map<string, RecordChange<Collection>>;

export function createChangeLog(): ChangeLog {
  let pending = new Map<Collection, ChangesById>();
  return {
    add: (collection, id, change) => {
      const changesById: ChangesById = pending.get(collection) ?? new Map();
      const { before } = changesById.get(id) ?? change;
      changesById.set(id, { before, after: change.after });
      pending.set(collection, changesById);
    },
    takeChanges: () => {
      const taken = pending;
      pending = new Map();
      return {
        list: <C extends Collection>(collection: C) =>
          [...(taken.get(collection)?.values() ?? [])] as RecordChange<C>[],
      };
    },
  };
}
