import { formatPairingCode } from '../data/sync/pairingCode';
import { DEVICE_SETTINGS } from '../operations/deviceSettings';
import { listConflicts } from '../operations/sync/listConflicts';
import {
  countReplacedEdits,
  listReplacedEditViews,
} from '../operations/sync/listReplacedEditViews';
import { SYNC_REQUEST, refreshSync } from '../operations/sync/refreshSync';
import {
  dismissConflict,
  renumberInvoice,
  restoreConflict,
} from '../operations/sync/resolveConflict';
import {
  dismissReplacedEdit,
  restoreReplacedEdit,
  undoReplacedEditRestore,
} from '../operations/sync/restoreReplacedEdit';
import { findRecordingTrip } from '../storage/mileage/recordingTrip';
import { listSyncProblems } from '../storage/sync/listSyncProblems';
import { loadCredentials } from '../sync/credentials';
import { getSyncStatus } from '../sync/getSyncStatus';
import { pairDevice } from '../sync/pairDevice';
import { requestSync } from '../sync/requestSync';
import { resetSync } from '../sync/resetSync';
import { deleteServerCopy, turnOffSync } from '../sync/turnOffSync';
import { saveServerAddress, turnOnSync } from '../sync/turnOnSync';
import { api } from './api';
import {
  defineAsyncQuery,
  defineMutation,
  definePagedQuery,
  defineQuery,
} from './defineEndpoints';

export const {
  useGetSyncStatusQuery,
  useListSyncProblemsQuery,
  useIsSyncResetBlockedQuery,
  useGetPairingCodeQuery,
  useListSyncConflictsQuery,
  useCountReplacedEditsQuery,
  useListReplacedEditsInfiniteQuery,
  useSaveServerAddressMutation,
  useTurnOnSyncMutation,
  usePairDeviceMutation,
  useRequestSyncMutation,
  useRefreshSyncMutation,
  useResetSyncMutation,
  useTurnOffSyncMutation,
  useDeleteServerCopyMutation,
  useDismissConflictMutation,
  useRestoreConflictMutation,
  useRenumberInvoiceMutation,
  useRestoreReplacedEditMutation,
  useUndoReplacedEditRestoreMutation,
  useDismissReplacedEditMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getSyncStatus: build.query(defineQuery(getSyncStatus)),
    listSyncProblems: build.query(
      defineQuery(({ database }) => listSyncProblems(database)),
    ),
    isSyncResetBlocked: build.query(
      defineQuery(({ database }) => findRecordingTrip(database) !== null),
    ),
    getPairingCode: build.query({
      ...defineAsyncQuery([DEVICE_SETTINGS, SYNC_REQUEST], context =>
        loadCredentials(context).then(formatPairingCode),
      ),
      // The code holds the key, which stays in memory only while it is shown.
      keepUnusedDataFor: 0,
    }),
    listSyncConflicts: build.query(defineQuery(listConflicts)),
    countReplacedEdits: build.query(defineQuery(countReplacedEdits)),
    listReplacedEdits: build.infiniteQuery(
      definePagedQuery((context, _argument: void, page) =>
        listReplacedEditViews(context, page),
      ),
    ),
    saveServerAddress: build.mutation(defineMutation(saveServerAddress)),
    turnOnSync: build.mutation(defineMutation(turnOnSync)),
    pairDevice: build.mutation(defineMutation(pairDevice)),
    requestSync: build.mutation(defineMutation(requestSync)),
    refreshSync: build.mutation(defineMutation(refreshSync)),
    resetSync: build.mutation(defineMutation(resetSync)),
    turnOffSync: build.mutation(defineMutation(turnOffSync)),
    deleteServerCopy: build.mutation(defineMutation(deleteServerCopy)),
    dismissConflict: build.mutation(defineMutation(dismissConflict)),
    restoreConflict: build.mutation(defineMutation(restoreConflict)),
    renumberInvoice: build.mutation(defineMutation(renumberInvoice)),
    restoreReplacedEdit: build.mutation(defineMutation(restoreReplacedEdit)),
    undoReplacedEditRestore: build.mutation(
      defineMutation(undoReplacedEditRestore),
    ),
    dismissReplacedEdit: build.mutation(defineMutation(dismissReplacedEdit)),
  }),
});
