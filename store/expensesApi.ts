import {
  deleteExpense,
  findExpense,
  saveExpense,
} from '../operations/expenses/editExpenses';
import { readReceipt } from '../operations/expenses/readReceipt';
import {
  addReceiptImage,
  pickReceiptImage,
  rotateReceiptImage,
} from '../operations/expenses/receiptImages';
import {
  findDuplicateExpense,
  listExpenses,
  sumExpensesByMonth,
} from '../storage/expenses/expenseList';
import { findWorkedProjectId } from '../storage/expenses/findWorkedProjectId';
import { api } from './api';
import {
  defineAsyncQuery,
  defineMutation,
  definePagedQuery,
  defineQuery,
} from './defineEndpoints';
import type { MonthTotalScope } from '../models/costList';
import type { CalendarDate } from '../models/time';
import type { DuplicateRequest } from '../storage/expenses/expenseList';

export const {
  useListExpensesInfiniteQuery,
  useSumExpensesByMonthQuery,
  useFindExpenseQuery,
  useFindDuplicateExpenseQuery,
  useFindWorkedProjectQuery,
  useSaveExpenseMutation,
  useDeleteExpenseMutation,
  useAddReceiptImageMutation,
  usePickReceiptImageMutation,
  useRotateReceiptImageMutation,
  useReadReceiptQuery,
  useLazyReadReceiptQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listExpenses: build.infiniteQuery(
      definePagedQuery(({ database }, searchText: string, page) =>
        listExpenses(database, searchText, page),
      ),
    ),
    sumExpensesByMonth: build.query(
      defineQuery(({ database }, scope: MonthTotalScope) =>
        sumExpensesByMonth(database, scope),
      ),
    ),
    findExpense: build.query(defineQuery(findExpense)),
    findDuplicateExpense: build.query(
      defineQuery(({ database }, request: DuplicateRequest) =>
        findDuplicateExpense(database, request),
      ),
    ),
    findWorkedProject: build.query(
      defineQuery(({ database }, date: CalendarDate) => ({
        projectId: findWorkedProjectId(database, date),
      })),
    ),
    saveExpense: build.mutation(defineMutation(saveExpense)),
    deleteExpense: build.mutation(defineMutation(deleteExpense)),
    addReceiptImage: build.mutation(defineMutation(addReceiptImage)),
    pickReceiptImage: build.mutation(defineMutation(pickReceiptImage)),
    rotateReceiptImage: build.mutation(defineMutation(rotateReceiptImage)),
    readReceipt: build.query(defineAsyncQuery([], readReceipt)),
  }),
});
