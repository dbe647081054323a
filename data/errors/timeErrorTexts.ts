export const TIME_ERROR_TEXTS = {};
