export const PROJECT_ERROR_TEXTS = {
  clientHasRecords:
    'This client has projects or invoices, so it can be archived but not deleted.',
};
