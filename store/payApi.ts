import { findEarliestCall } from '../operations/pay/findEarliestCall';
import { getWorkDayOptions } from '../operations/pay/getWorkDayOptions';
import { saveWorkDay } from '../operations/pay/saveWorkDay';
import { api } from './api';
import { defineMutation, defineQuery } from './defineEndpoints';

export const {
  useGetWorkDayOptionsQuery,
  useSaveWorkDayMutation,
  useFindEarliestCallQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getWorkDayOptions: build.query(defineQuery(getWorkDayOptions)),
    saveWorkDay: build.mutation(defineMutation(saveWorkDay)),
    findEarliestCall: build.query(defineQuery(findEarliestCall)),
  }),
});
