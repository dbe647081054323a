import { createBackup, shareBackup } from '../operations/backup/createBackup';
import { previewRestore } from '../operations/backup/previewRestore';
import { restoreBackup } from '../operations/backup/restoreBackup';
import {
  SAFETY_BACKUPS,
  listSafetyBackups,
  removeSafetyBackup,
} from '../operations/backup/safetyBackups';
import { shareExport } from '../operations/exports/shareExport';
import {
  XERO_OPTIONS,
  loadXeroOptions,
  saveXeroOptions,
} from '../operations/exports/xeroOptions';
import { previewImport } from '../operations/imports/previewImport';
import { runImport } from '../operations/imports/runImport';
import { undoImport } from '../operations/imports/undoImport';
import { countExportRecords } from '../storage/exports/exportSources';
import { listPastImports } from '../storage/imports/importedEntries';
import { api } from './api';
import {
  defineAsyncQuery,
  defineMutation,
  defineQuery,
} from './defineEndpoints';

import type { ExportScope } from '../data/exports/types';

export type { CreatedBackup } from '../operations/backup/createBackup';
export type { RestorePreview } from '../operations/backup/previewRestore';
export type { SafetyBackup } from '../operations/backup/safetyBackups';
export type { ImportResult } from '../operations/imports/runImport';
export type { PastImport } from '../storage/imports/importedEntries';

export const {
  useCreateBackupMutation,
  useShareBackupMutation,
  usePreviewRestoreMutation,
  useRestoreBackupMutation,
  useListSafetyBackupsQuery,
  useRemoveSafetyBackupMutation,
  useCountExportRecordsQuery,
  useShareExportMutation,
  useGetXeroOptionsQuery,
  useSaveXeroOptionsMutation,
  usePreviewImportMutation,
  useRunImportMutation,
  useUndoImportMutation,
  useListPastImportsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    createBackup: build.mutation(defineMutation(createBackup)),
    shareBackup: build.mutation(defineMutation(shareBackup)),
    previewRestore: build.mutation(defineMutation(previewRestore)),
    restoreBackup: build.mutation(defineMutation(restoreBackup)),
    listSafetyBackups: build.query(
      defineAsyncQuery([SAFETY_BACKUPS], async ({ services }) =>
        listSafetyBackups(services.files),
      ),
    ),
    removeSafetyBackup: build.mutation(defineMutation(removeSafetyBackup)),
    countExportRecords: build.query(
      defineQuery(({ database }, scope: ExportScope) =>
        countExportRecords(database, scope),
      ),
    ),
    shareExport: build.mutation(defineMutation(shareExport)),
    getXeroOptions: build.query(
      defineAsyncQuery([XERO_OPTIONS], loadXeroOptions),
    ),
    saveXeroOptions: build.mutation(defineMutation(saveXeroOptions)),
    previewImport: build.mutation(defineMutation(previewImport)),
    runImport: build.mutation(defineMutation(runImport)),
    undoImport: build.mutation(defineMutation(undoImport)),
    listPastImports: build.query(
      defineQuery(({ database }) => listPastImports(database)),
    ),
  }),
});
