import { LINE_LABELS } from '../pay/labels';

import type { InvoiceLine } from '../../models/records/invoice';

export const INVOICE_LINE_LABELS: Record<InvoiceLine['kind'], string> = {
  ...LINE_LABELS,
  flatItem: 'Flat-rate items',
  custom: 'Other items',
  perDiem: 'Per diem',
  mileage: 'Mileage',
  expense: 'Reimbursed expenses',
};

/** `Bank transfer` for `bankTransfer` */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
