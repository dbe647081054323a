import { getTaxEstimate } from '../operations/tax/getTaxEstimate';
import { deleteTaxRecord, saveTaxRecord } from '../operations/tax/taxRecords';
import { listTaxRecords } from '../storage/finances/taxYearRecords';
import { findRecord } from '../storage/records';
import { api } from './api';
import { defineMutation, defineQuery } from './defineEndpoints';

export const {
  useGetTaxEstimateQuery,
  useListTaxRecordsQuery,
  useFindTaxRecordQuery,
  useSaveTaxRecordMutation,
  useDeleteTaxRecordMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getTaxEstimate: build.query(defineQuery(getTaxEstimate)),
    listTaxRecords: build.query(
      defineQuery(({ database }, taxYear: number) =>
        listTaxRecords(database, taxYear),
      ),
    ),
    findTaxRecord: build.query(
      defineQuery(({ database }, taxRecordId: string) =>
        findRecord(database, 'taxRecords', taxRecordId),
      ),
    ),
    saveTaxRecord: build.mutation(defineMutation(saveTaxRecord)),
    deleteTaxRecord: build.mutation(defineMutation(deleteTaxRecord)),
  }),
});
