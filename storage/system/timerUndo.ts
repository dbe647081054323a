import { timerUndo } from '../tables/systemTables';
import type { TimerUndo } from '../../models/timerUndo';
import type { Reader, Transaction } from '../database/types';

export function findTimerUndo({ orm }: Reader): TimerUndo | null {
  return orm.select().from(timerUndo).get()?.undo ?? null;
}

export function replaceTimerUndo(
  { orm }: Transaction,
  undo: TimerUndo | null,
): void {
  orm.delete(timerUndo).run();
  if (undo) {
    orm.insert(timerUndo).values({ undo }).run();
  }
}
