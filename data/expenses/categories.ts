import type { ExpenseCategory } from '../../models/records/expense';

export const EXPENSE_CATEGORY_LABELS: Record<ExpenseCategory, string> = {
  meals: 'Meals',
  travel: 'Travel',
  equipment: 'Equipment',
  supplies: 'Supplies',
  lodging: 'Lodging',
  other: 'Other',
};
