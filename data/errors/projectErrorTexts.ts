export const PROJECT_ERROR_TEXTS = {};
