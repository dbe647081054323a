export const LINK_PREFIX = 'straighttime://';

/** The paths of the five actions. Other apps and saved shortcuts depend on them. */
export const ACTION_PATHS = {
  clockIn: 'clock-in',
  clockOut: 'clock-out',
  addEntry: 'add-entry',
  hoursToday: 'hours/today',
  hoursThisWeek: 'hours/week',
};

/** Opens the project of whichever timer is running. */
export const CURRENT_SHIFT_PATH = 'shift';
export const RECORDING_TRIP_PATH = 'trip';
