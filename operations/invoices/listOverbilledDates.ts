import { getInvoiceContent } from '../../data/invoices/getInvoiceContent';
import { priceWeeks } from '../../storage/pay/priceWeeks';
import { findRecord } from '../../storage/records';
import type { PayLine } from '../../models/payLine';
import type { CalendarDate } from '../../models/time';
import type { Context } from '../context';

function getLineKey({
  projectId,
  workDate,
  kind,
}: Pick<PayLine, 'projectId' | 'workDate' | 'kind'>): string {
  return [projectId, workDate, kind].join();
}

/** The work dates, in ascending order, on which the invoice bills pay that is no longer due. */
export function listOverbilledDates(
  { database }: Context,
  invoiceId: string,
): CalendarDate[] {
  const invoice = findRecord(database, 'invoices', invoiceId);
  if (!invoice || invoice.isVoid) {
    return [];
  }
  const { payLines } = getInvoiceContent(invoice);
  const overbilledKeys = new Set(
    priceWeeks(database, payLines).flatMap(({ projectId, days }) =>
      days.flatMap(({ date: workDate, overbilledKinds }) =>
        overbilledKinds.map(kind => getLineKey({ projectId, workDate, kind })),
      ),
    ),
  );
  const dates = payLines
    .filter(line => line.amount > 0 && overbilledKeys.has(getLineKey(line)))
    .map(line => line.workDate);
  return [...new Set(dates)].sort();
}
