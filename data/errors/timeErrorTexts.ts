export const TIME_ERROR_TEXTS = {
  shiftEmpty: 'The end must be a different time from the start.',
  shiftTooLong: 'An entry can be 24 hours at most. Split it in two.',
  breakEmpty: 'A break must end after it starts.',
  breakOutsideShift: 'A break must be between the start and the end.',
  breaksOverlap: 'This break overlaps another one.',
  breakOutsideTimer: 'A break must be between the start and now.',
  breakAfterRunningBreak: 'This break must end before the one you’re on.',
  timerStartInFuture: 'The start can’t be in the future.',
  timerStartAfterBreak: 'The start must be before the break you’re on.',
  timerStartTooEarly: 'The start must be within the last 24 hours.',
  timerNotRunning: 'You’re not clocked in.',
  timerAlreadyRunning: 'Another timer is running. Clock out of it first.',
  timersPaused:
    'Timers are paused while sync resets. Close the app and open it again.',
  clockInOnArchivedProject:
    'This project is archived. Unarchive it to clock in.',
  templateInUse:
    'A recurring entry uses this template. Delete that first, or give it another template.',
};
