import type { Billing } from './types';
import type { PayLine } from '../../models/payLine';

export const ADJUSTMENT_ID_PREFIX = 'adjustment:';

export const NO_BILLING: Billing = {
  entryIds: new Set(),
  lines: [],
  rulesByDate: new Map(),
  waivedAmountsByDate: new Map(),
};

/** The id under which an invoice's `recordIds` names `line`. */
export function getBilledRecordId(line: PayLine): string {
  return line.adjustmentId ?? line.entryId;
}

export function isAdjustment(line: PayLine): boolean {
  return line.adjustmentId !== undefined;
}
