import { assertNotBilled } from '../../storage/invoices/billedRecords';
import type { Expense } from '../../models/records/expense';
import type { Context } from '../context';

export type ExpenseDraft = Omit<Expense, 'id'> & { id?: string };

/** Creates the expense when `id` is absent. Returns its id. */
export function saveExpense(
  { database, services }: Context,
  { id = services.createId(), ...fields }: ExpenseDraft,
): string {
  database.write(transaction => {
    assertNotBilled(transaction, id);
    transaction.save('expenses', { id, ...fields });
  });
  return id;
}

export function deleteExpense({ database }: Context, expenseId: string): void {
  database.write(transaction => {
    assertNotBilled(transaction, expenseId);
    transaction.remove('expenses', expenseId);
  });
}
