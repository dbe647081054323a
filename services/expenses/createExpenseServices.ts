import type { ExpenseServices } from '../../models/services/expenseServices';

export function createExpenseServices(): ExpenseServices {
  return {};
}
