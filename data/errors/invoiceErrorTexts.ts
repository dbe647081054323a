export const INVOICE_ERROR_TEXTS = {};
