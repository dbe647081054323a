import { createBillableOperations } from '../billableRecords';

export const {
  find: findExpense,
  save: saveExpense,
  remove: deleteExpense,
} = createBillableOperations('expenses');
