import { findRecord, getRecord } from '../../storage/records';
import { assertUnlocked } from '../purchase/assertUnlocked';
import { generateRecurringEntries } from './generateRecurringEntries';
import type { Recurrence } from '../../models/records/recurrence';
import type { Context } from '../context';

export type RecurrenceRequest = Omit<Recurrence, 'id' | 'lastGenerated'> & {
  id?: string;
};

/** Saves a recurrence and generates its entries up to today. A change applies to later dates. */
export function saveRecurrence(
  context: Context,
  { id = context.services.createId(), ...fields }: RecurrenceRequest,
): void {
  context.database.write(transaction => {
    getRecord(transaction, 'templates', fields.templateId);
    // Occurrences that are already due follow the previous schedule.
    generateRecurringEntries(context);
    const stored = findRecord(transaction, 'recurrences', id);
    if (!stored) {
      assertUnlocked(context);
    }
    const lastGenerated = stored?.lastGenerated ?? null;
    transaction.save('recurrences', { ...fields, id, lastGenerated });
    generateRecurringEntries(context);
  });
}

/** The entries that it generated stay. */
export function deleteRecurrence(
  { database }: Context,
  recurrenceId: string,
): void {
  database.write(transaction =>
    transaction.remove('recurrences', recurrenceId),
  );
}
