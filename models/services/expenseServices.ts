export type ExpenseServices = object;
