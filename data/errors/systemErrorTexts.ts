export const SYSTEM_ERROR_TEXTS = {};
