export const FINANCE_ERROR_TEXTS = {};
