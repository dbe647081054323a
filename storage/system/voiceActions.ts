import { eq } from 'drizzle-orm';
import { handledVoiceActions } from '../tables/systemTables';
import type { Reader, Transaction } from '../database/types';

export function isVoiceActionHandled({ orm }: Reader, id: string): boolean {
  const query = orm.select().from(handledVoiceActions);
  return query.where(eq(handledVoiceActions.id, id)).get() !== undefined;
}

export function markVoiceActionHandled({ orm }: Transaction, id: string): void {
  orm.insert(handledVoiceActions).values({ id }).run();
}
