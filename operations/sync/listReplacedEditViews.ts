import { count, desc } from 'drizzle-orm';
import { settingsSchema } from '../../models/records/settings';
import { findEnvelope } from '../../storage/records';
import { findRecordReference } from '../../storage/sync/findRecordReference';
import { replacedEdits } from '../../storage/tables/syncTables';
import type { Page } from '../../models/page';
import type { ReplacedEdit } from '../../models/records/replacedEdit';
import type { ReplacedEditView } from '../../models/sync';
import type { Reader } from '../../storage/database/types';
import type { Context } from '../context';

const COLLECTIONS_BY_FIELD: Record<string, string> = {
  clientId: 'clients',
  groupId: 'groups',
  projectId: 'projects',
};

function resolveValue(reader: Reader, name: string, value: unknown): unknown {
  const collection = COLLECTIONS_BY_FIELD[name];
  return collection
    ? findEnvelope(reader, collection, String(value))?.fields.name
    : value;
}

function toView(reader: Reader, edit: ReplacedEdit): ReplacedEditView {
  const { id, collection, recordId, fields, editedAtMs } = edit;
  const record = findRecordReference(reader, collection, recordId) ?? {
    collection,
    id: recordId,
    fields,
    isDeleted: true,
    projectName: null,
  };
  // A setting that was never changed is not stored.
  const defaults = collection === 'settings' && settingsSchema.parse({ id });
  const currentFields: Record<string, unknown> = {
    ...defaults,
    ...record.fields,
  };
  const comparisons = Object.entries(fields).map(([name, value]) => ({
    name,
    replacedValue: resolveValue(reader, name, value),
    currentValue: resolveValue(reader, name, currentFields[name]),
  }));
  return { id, record, editedAtMs, comparisons };
}

/** Newest first. */
export function listReplacedEditViews(
  { database }: Context,
  { offset, limit }: Page,
): ReplacedEditView[] {
  return database.orm
    .select({ record: replacedEdits.record })
    .from(replacedEdits)
    .orderBy(desc(replacedEdits.editedAtMs), replacedEdits.id)
    .limit(limit)
    .offset(offset)
    .all()
    .map(({ record }) => toView(database, record));
}

export function countReplacedEdits({ database }: Context): number {
  return (
    database.orm.select({ count: count() }).from(replacedEdits).get()?.count ??
    0
  );
}
