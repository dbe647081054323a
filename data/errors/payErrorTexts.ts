export const PAY_ERROR_TEXTS = {};
