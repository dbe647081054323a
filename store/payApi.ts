import { findEarliestCall } from '../operations/pay/findEarliestCall';
import { getWorkDayOptions } from '../operations/pay/getWorkDayOptions';
import { resetUnusedWorkDay, saveWorkDay } from '../operations/pay/saveWorkDay';
import { api } from './api';
import { defineMutation, defineQuery } from './defineEndpoints';

export const {
  useGetWorkDayOptionsQuery,
  useSaveWorkDayMutation,
  useResetUnusedWorkDayMutation,
  useFindEarliestCallQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getWorkDayOptions: build.query(defineQuery(getWorkDayOptions)),
    saveWorkDay: build.mutation(defineMutation(saveWorkDay)),
    resetUnusedWorkDay: build.mutation(defineMutation(resetUnusedWorkDay)),
    findEarliestCall: build.query(defineQuery(findEarliestCall)),
  }),
});
