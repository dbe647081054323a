import { AppError } from '../../data/errors/AppError';
import { isKnownCollection } from '../../models/collections';
import { assertNotBilled } from '../../storage/invoices/billedRecords';
import { getRecord } from '../../storage/records';
import {
  TIMER_COLLECTION,
  findActiveTimer,
  saveActiveTimer,
} from '../../storage/timer/activeTimer';
import { saveSettings } from '../saveSettings';
import { repairMergedRecords } from './repairMergedRecords';
import type { ReplacedEdit } from '../../models/records/replacedEdit';
import type { Context } from '../context';

type Fields = ReplacedEdit['fields'];

/** Writes the fields of `edit` as a new edit, and returns the record from before. */
function applyEdit(context: Context, edit: ReplacedEdit): Fields {
  const { collection, recordId, fields } = edit;
  return context.database.write(transaction => {
    if (collection === TIMER_COLLECTION) {
      const timer = findActiveTimer(transaction);
      if (timer?.id !== recordId) {
        throw new AppError(
          'replacedTimerStopped',
          `timer ${recordId} has stopped`,
        );
      }
      saveActiveTimer(transaction, { ...timer, ...fields });
      return timer;
    }
    if (!isKnownCollection(collection)) {
      throw new AppError(
        'recordNotFound',
        `collection ${collection} is unknown`,
      );
    }
    // A deleted record can come back while billed; that only matches its invoice again.
    transaction.restore(collection, recordId);
    const before = getRecord(transaction, collection, recordId);
    if (!edit.isRecordDeleted) {
      assertNotBilled(transaction, recordId);
    }
    if (collection === 'settings') {
      saveSettings(context, fields);
    } else {
      transaction.update(collection, recordId, fields);
    }
    repairMergedRecords(context);
    return before;
  });
}

/** Returns what `undoReplacedEditRestore` needs. */
export function restoreReplacedEdit(
  context: Context,
  id: string,
): ReplacedEdit {
  return context.database.write(transaction => {
    const edit = getRecord(transaction, 'replacedEdits', id);
    const before = applyEdit(context, edit);
    transaction.remove('replacedEdits', id);
    const fields = Object.keys(edit.fields).map(name => [name, before[name]]);
    return { ...edit, fields: Object.fromEntries(fields) };
  });
}

export function undoReplacedEditRestore(
  context: Context,
  overwritten: ReplacedEdit,
): void {
  context.database.write(transaction => {
    applyEdit(context, overwritten);
    if (overwritten.isRecordDeleted) {
      transaction.remove(overwritten.collection, overwritten.recordId);
    }
    transaction.restore('replacedEdits', overwritten.id);
  });
}

export function dismissReplacedEdit({ database }: Context, id: string): void {
  database.write(transaction => transaction.remove('replacedEdits', id));
}
