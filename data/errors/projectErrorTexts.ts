export const PROJECT_ERROR_TEXTS = {
  clientHasRecords:
    'A client with projects, invoices or 1099s can be archived, but not deleted.',
  projectHasRecords:
    'This project has records, so it can be archived but not deleted.',
  projectTimerRunning: 'Clock out before you archive this project.',
};
