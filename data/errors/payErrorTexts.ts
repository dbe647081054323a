export const PAY_ERROR_TEXTS = {
  projectHasRecords:
    'This project has records, so it can be archived but not deleted.',
  projectTimerRunning: 'Clock out before you archive this project.',
};
