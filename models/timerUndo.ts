import type { ActiveTimer } from './activeTimer';

/** The last clock-in or clock-out that was made with no screen. */
export type TimerUndo = { kind: 'clockIn' | 'clockOut'; timer: ActiveTimer };
