import { getWorkDay } from '../../storage/pay/workDays';
import type { Amount } from '../../models/money';
import type { ProjectDate } from '../../storage/pay/priceWeeks';
import type { Context } from '../context';

/** The adjustment is offered again if its amount changes. A `null` amount undoes the waiver. */
export function waiveAdjustment(
  { database }: Context,
  { amount, ...date }: ProjectDate & { amount: Amount | null },
): void {
  database.write(transaction =>
    transaction.update('workDays', getWorkDay(transaction, date).id, {
      ...date,
      waivedAdjustmentAmount: amount,
    }),
  );
}
