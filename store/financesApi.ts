import { getEarnings } from '../operations/finances/getEarnings';
import { locateDevice } from '../operations/finances/locateDevice';
import { listProfitRecords } from '../storage/finances/profitRecords';
import { getProfits } from '../storage/finances/projectProfits';
import { api } from './api';
import {
  defineMutation,
  definePagedQuery,
  defineQuery,
} from './defineEndpoints';
import type { DateRange } from '../models/time';

export type { Earnings } from '../operations/finances/getEarnings';

export const {
  useGetEarningsQuery,
  useGetProfitsQuery,
  useListProfitRecordsInfiniteQuery,
  useLocateDeviceMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getEarnings: build.query(defineQuery(getEarnings)),
    getProfits: build.query(
      defineQuery(({ database }, range: DateRange) =>
        getProfits(database, range),
      ),
    ),
    listProfitRecords: build.infiniteQuery(
      definePagedQuery(
        ({ database }, scope: DateRange & { projectId: string }, page) =>
          listProfitRecords(database, scope, page),
      ),
    ),
    locateDevice: build.mutation(defineMutation(locateDevice)),
  }),
});
