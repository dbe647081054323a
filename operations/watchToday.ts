import { MS_PER_MINUTE } from '../utils/duration';
import { getToday } from '../utils/wallClock';
import type { Context } from './context';
import type { Unsubscribe } from '../utils/createEmitter';

/** Emitted like a table name when the local date changes while the app runs. */
export const TODAY = 'today';

/** Polls, because a change of clock or time zone moves midnight. */
export function watchToday({
  database,
  services: { clock },
}: Context): Unsubscribe {
  let previousDate = getToday(clock);
  const intervalId = setInterval(() => {
    const date = getToday(clock);
    if (date !== previousDate) {
      previousDate = date;
      database.changes.emit([TODAY]);
    }
  }, MS_PER_MINUTE);
  return () => clearInterval(intervalId);
}
