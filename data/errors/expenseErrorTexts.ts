export const EXPENSE_ERROR_TEXTS = {};
