import { DEFAULT_TERMS_DAYS } from '../../models/records/client';
import { addDays } from '../../utils/calendarDate';
import { toRate } from '../money/arithmetic';
import { composeInvoiceContent } from './composeInvoiceContent';
import { createLine } from './createLines';
import { priceLine } from './mergeLines';
import type { Invoice } from '../../models/records/invoice';
import type { CalendarDate } from '../../models/time';

const SAMPLE_LINES = [
  {
    kind: 'regular',
    description: 'Work on your project',
    quantity: 960,
    rate: 60_0000,
  },
  {
    kind: 'overtime',
    description: 'Overtime, 1.5×',
    quantity: 150,
    rate: 90_0000,
  },
] as const;

/** The invoice on which branding is previewed. It is never stored. */
export function createSampleInvoice(
  number: number,
  today: CalendarDate,
): Invoice {
  const itemLines = SAMPLE_LINES.map(({ rate, ...fields }) => {
    const line = { ...fields, unit: 'hour' as const, rate: toRate(rate) };
    const dates = [addDays(today, -2), addDays(today, -1)];
    return createLine({ ...line, dates, amount: priceLine(line) });
  });
  return {
    id: '',
    number,
    draftContent: composeInvoiceContent({
      clientId: '',
      projectId: null,
      issueDate: today,
      dueDate: addDays(today, DEFAULT_TERMS_DAYS),
      poNumber: '',
      notes: '',
      discountRule: null,
      salesTaxThousandths: 0,
      projects: [],
      recordFingerprints: {},
      timeSheet: [],
      payLines: [],
      payRules: [],
      describePayLine: () => '',
      perDiemDays: [],
      perDiemAdjustments: [],
      itemLines,
    }),
    sent: null,
    isVoid: false,
    reminderDays: [],
    pdfMediaId: null,
    lastReminderAtMs: null,
  };
}
