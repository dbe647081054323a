import { strToU8, unzipSync, zipSync } from 'fflate';

import type { Unzipped } from 'fflate';
import { createBackup } from '../operations/backup/createBackup';
import { restoreBackup } from '../operations/backup/restoreBackup';
import { shareExport } from '../operations/exports/shareExport';
import { previewImport } from '../operations/imports/previewImport';
import { runImport } from '../operations/imports/runImport';
import { ALL_DATES } from '../data/exports/exportPeriods';
import { createTestContext } from './createTestContext';
import {
  buildClient,
  buildExpense,
  buildProject,
  buildTimeEntry,
} from './factories';

import type { TestContext } from './createTestContext';
import type { RestoreMode } from '../data/backup/restoreChanges';
import type { ExportFormat } from '../data/exports/exportFormats';
import type { ExportScope } from '../data/exports/types';
import type { ImportSummary } from '../data/imports/importPlan';
import type { ImportAnswers, ImportBilling } from '../data/imports/types';
import type { HostFile } from '../dev/fakes/core/createFakeCoreServices';
import type { AppDirectory } from '../models/services/files';
import type { ImportResult } from '../operations/imports/runImport';

const PICKED_URI = 'file:///picked/document';
const DIRECTORIES: AppDirectory[] = ['media', 'backups', 'downloads', 'cache'];

export const EVERYTHING: ExportScope = {
  range: ALL_DATES,
  clientId: null,
  projectId: null,
};

export function writeMedia(
  { services: { files } }: TestContext,
  mediaId: string,
  content: string | Uint8Array,
): Promise<void> {
  return files.write(files.getUri('media', mediaId), content);
}

/** A client, a project, an entry, and an expense with its receipt. */
export async function createPopulatedContext(): Promise<TestContext> {
  const context = await createTestContext({
    clients: [buildClient()],
    projects: [buildProject()],
    timeEntries: [buildTimeEntry({ id: 'entry' })],
    expenses: [buildExpense({ imageMediaId: 'receipt.jpg' })],
  });
  await writeMedia(context, 'receipt.jpg', 'receipt pixels');
  return context;
}

export function getSharedFile({ services }: TestContext): HostFile {
  const file = services.receivedFiles.at(-1);
  if (!file) {
    throw new Error('no file was shared');
  }
  return file;
}

export async function createBackupBytes(
  context: TestContext,
): Promise<Uint8Array> {
  await createBackup(context, {});
  return getSharedFile(context).bytes;
}

/** Writes `content` outside the app's directories, and returns its URI. */
export async function writePickedFile(
  { services }: TestContext,
  content: string | Uint8Array,
): Promise<string> {
  await services.files.write(PICKED_URI, content);
  return PICKED_URI;
}

export async function restoreBytes(
  context: TestContext,
  bytes: Uint8Array,
  mode: RestoreMode,
): Promise<void> {
  const uri = await writePickedFile(context, bytes);
  await restoreBackup(context, { uri, mode });
}

/** Returns a valid zip file of the entries that `edit` returns. */
export function editArchive(
  bytes: Uint8Array,
  edit: (entries: Unzipped) => Unzipped,
): Uint8Array {
  return zipSync(edit(unzipSync(bytes)));
}

export function editManifest(
  bytes: Uint8Array,
  edit: (json: string) => string,
): Uint8Array {
  return editArchive(bytes, entries => ({
    ...entries,
    'manifest.json': strToU8(
      edit(new TextDecoder().decode(entries['manifest.json'])),
    ),
  }));
}

/** Every row of every table, and every file, by name. */
export async function captureDeviceState({
  database,
  services: { files },
}: TestContext): Promise<Record<string, unknown>> {
  const selectRows = (source: string) => database.executeSql(source, []).rows;
  const state: Record<string, unknown> = {};
  for (const [name] of selectRows(
    "select name from sqlite_master where type = 'table'",
  )) {
    state[`table ${name}`] = selectRows(`select * from "${name}"`);
  }
  for (const directory of DIRECTORIES) {
    for (const name of files.listNames(directory)) {
      const uri = files.getUri(directory, name);
      state[uri] = await files.readBase64(uri);
    }
  }
  return state;
}

/** Keeps the byte order mark. */
export function getSharedText(context: TestContext): string {
  return Buffer.from(getSharedFile(context).bytes).toString('utf8');
}

export async function exportText(
  context: TestContext,
  format: ExportFormat,
  scope: Partial<ExportScope> = {},
): Promise<string> {
  await shareExport(context, { format, scope: { ...EVERYTHING, ...scope } });
  return getSharedText(context);
}

export async function previewText(
  context: TestContext,
  text: string | Uint8Array,
  answers: ImportAnswers = {},
): Promise<ImportSummary> {
  const uri = await writePickedFile(context, text);
  const result = await previewImport(context, { uri, answers });
  if ('kind' in result) {
    throw new Error(`the import asks about ${result.kind}`);
  }
  return result;
}

/** Unless `billing` says otherwise, all of the history is billed and paid. */
export async function importText(
  context: TestContext,
  text: string,
  billing: Partial<ImportBilling> = {},
): Promise<ImportResult> {
  return runImport(context, {
    uri: await writePickedFile(context, text),
    answers: {},
    billing: { billedThrough: ALL_DATES.to, isPaid: true, ...billing },
  });
}
