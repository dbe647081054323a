import { deleteTimeEntry } from '../operations/time/deleteTimeEntry';
import { getEntryDraft } from '../operations/time/getEntryDraft';
import { previewEntry } from '../operations/time/previewEntry';
import { saveEntryWithWorkDay } from '../operations/time/saveEntryWithWorkDay';
import { findContinuableEntry } from '../storage/time/entries';
import {
  countReviewEntries,
  findEntryRow,
  listProjectEntryRows,
  listReviewRows,
} from '../storage/time/entryRows';
import { api } from './api';
import {
  defineMutation,
  definePagedQuery,
  defineQuery,
} from './defineEndpoints';
import type { EntryEdit } from '../models/entryPreview';
import type { ContinuationRequest } from '../storage/time/entries';
import type { ReviewScope } from '../storage/time/entryRows';

export const {
  useListProjectEntriesInfiniteQuery,
  useListReviewEntriesInfiniteQuery,
  useCountReviewEntriesQuery,
  useFindEntryRowQuery,
  useFindContinuableEntryQuery,
  useGetEntryDraftQuery,
  usePreviewEntryQuery,
  useSaveEntryWithWorkDayMutation,
  useDeleteTimeEntryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listProjectEntries: build.infiniteQuery(
      definePagedQuery(({ database }, projectId: string, page) =>
        listProjectEntryRows(database, projectId, page),
      ),
    ),
    listReviewEntries: build.infiniteQuery(
      definePagedQuery(({ database }, _: void, page) =>
        listReviewRows(database, page),
      ),
    ),
    countReviewEntries: build.query(
      defineQuery(({ database }, scope: ReviewScope) =>
        countReviewEntries(database, scope),
      ),
    ),
    findEntryRow: build.query(
      defineQuery(({ database }, entryId: string) =>
        findEntryRow(database, entryId),
      ),
    ),
    findContinuableEntry: build.query(
      defineQuery(({ database }, request: ContinuationRequest) =>
        findContinuableEntry(database, request),
      ),
    ),
    // Both also depend on the clock, so a result is not kept for a later form.
    getEntryDraft: build.query({
      ...defineQuery(getEntryDraft),
      keepUnusedDataFor: 0,
    }),
    previewEntry: build.query({
      ...defineQuery((context, { entry, workDayChanges }: EntryEdit) =>
        previewEntry(context, entry, workDayChanges),
      ),
      keepUnusedDataFor: 0,
    }),
    saveEntryWithWorkDay: build.mutation(defineMutation(saveEntryWithWorkDay)),
    deleteTimeEntry: build.mutation(defineMutation(deleteTimeEntry)),
  }),
});
