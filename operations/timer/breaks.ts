import {
  findRunningBreak,
  getLastRecordedMs,
} from '../../data/timer/timerDurations';
import { saveActiveTimer } from '../../storage/timer/activeTimer';
import { getActiveTimer } from './timerGuards';
import type { Context } from '../context';

type BreakRequest = { timeMs?: number };

// Both keep the breaks in order when the device clock was set back.

/** Changes nothing during a break. */
export function startBreak(
  { database, services }: Context,
  { timeMs = services.clock.getTimeMs() }: BreakRequest = {},
): void {
  database.write(transaction => {
    const timer = getActiveTimer(transaction);
    if (!findRunningBreak(timer)) {
      const startMs = Math.max(timeMs, getLastRecordedMs(timer));
      const breaks = [...timer.breaks, { startMs, endMs: null }];
      saveActiveTimer(transaction, { ...timer, breaks });
    }
  });
}

/** Changes nothing outside a break. */
export function endBreak(
  { database, services }: Context,
  { timeMs = services.clock.getTimeMs() }: BreakRequest = {},
): void {
  database.write(transaction => {
    const timer = getActiveTimer(transaction);
    const breaks = timer.breaks.map(({ startMs, endMs }) => ({
      startMs,
      endMs: endMs ?? Math.max(timeMs, startMs),
    }));
    saveActiveTimer(transaction, { ...timer, breaks });
  });
}
