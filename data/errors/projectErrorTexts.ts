export const PROJECT_ERROR_TEXTS = {
  clientHasRecords:
    'A client with projects, invoices or 1099s can be archived, but not deleted.',
};
