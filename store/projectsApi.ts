import { addUnbilledReimbursements } from '../operations/invoices/addUnbilledReimbursements';
import { hasStoredAmounts } from '../storage/hasStoredAmounts';
import { listProjectSummaries } from '../storage/projectSummaries';
import { findRecord, listRecords } from '../storage/records';
import { sumWorkedMinutes } from '../storage/time/sumWorkedMinutes';
import { sortByName } from '../utils/collections';
import { api } from './api';
import { defineQuery } from './defineEndpoints';
import type { DateRange } from '../models/time';

export const {
  useListProjectsQuery,
  useFindProjectQuery,
  useListProjectSummariesQuery,
  useSumWorkedMinutesQuery,
  useHasStoredAmountsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listProjects: build.query(
      defineQuery(({ database }) =>
        sortByName(listRecords(database, 'projects')),
      ),
    ),
    findProject: build.query(
      defineQuery(({ database }, projectId: string) =>
        findRecord(database, 'projects', projectId),
      ),
    ),
    listProjectSummaries: build.query(
      defineQuery(context =>
        addUnbilledReimbursements(
          context,
          listProjectSummaries(context.database),
        ),
      ),
    ),
    sumWorkedMinutes: build.query(
      defineQuery(
        ({ database }, { range, nowMs }: { range: DateRange; nowMs: number }) =>
          sumWorkedMinutes(database, range, nowMs),
      ),
    ),
    hasStoredAmounts: build.query(
      defineQuery(({ database }) => hasStoredAmounts(database)),
    ),
  }),
});
