export const TRANSFER_ERROR_TEXTS = {};
