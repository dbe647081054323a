export const SYNC_ERROR_TEXTS = {};
