import { MINUTES_PER_HOUR } from '../../utils/duration';
import { convertAmountToRate, multiplyRate } from '../money/arithmetic';
import type { Amount } from '../../models/money';
import type { PayLine } from '../../models/payLine';
import type { TimeEntry } from '../../models/records/timeEntry';

type LineFields = Pick<
  PayLine,
  'kind' | 'workedMinutes' | 'unit' | 'quantity' | 'rate'
>;

export function createLine(entry: TimeEntry, fields: LineFields): PayLine {
  const quantityPerUnit = fields.unit === 'minute' ? MINUTES_PER_HOUR : 1;
  return {
    entryId: entry.id,
    projectId: entry.projectId,
    workDate: entry.shift.workDate,
    kind: fields.kind,
    workedMinutes: fields.workedMinutes,
    unit: fields.unit,
    quantity: fields.quantity,
    rate: fields.rate,
    amount: multiplyRate(fields.rate, fields.quantity, quantityPerUnit),
  };
}

/** A line of one item that costs `amount`. */
export function createAmountLine(
  entry: TimeEntry,
  kind: PayLine['kind'],
  amount: Amount,
): PayLine {
  return createLine(entry, {
    kind,
    workedMinutes: 0,
    unit: 'item',
    quantity: 1,
    rate: convertAmountToRate(amount),
  });
}
