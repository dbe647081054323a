import {
  findActiveTimer,
  removeActiveTimer,
} from '../../storage/timer/activeTimer';
import type { Context } from '../context';

/** Stops the timer `timerId` without an entry. Any other timer keeps running. */
export function discardTimer({ database }: Context, timerId: string): void {
  database.write(transaction => {
    if (findActiveTimer(transaction)?.id === timerId) {
      removeActiveTimer(transaction, timerId);
    }
  });
}
