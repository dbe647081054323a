import { scaleAmount, toRate } from '../../data/money/arithmetic';
import { getInvoiceDetail } from '../../operations/invoices/getInvoiceDetail';
import { listBillableItems } from '../../operations/invoices/listBillableItems';
import { freezeInvoice } from '../../operations/invoices/markInvoiceSent';
import { savePayment } from '../../operations/invoices/payments';
import { voidInvoice } from '../../operations/invoices/removeInvoice';
import { saveInvoiceDraft } from '../../operations/invoices/saveInvoiceDraft';
import { createInvoiceDraft } from '../../operations/invoices/startInvoiceDraft';
import { listRecords } from '../../storage/records';
import { updateSettings } from '../../storage/settings';
import { addDays, countDaysBetween } from '../../utils/calendarDate';
import { groupBy, sortBy } from '../../utils/collections';
import { getToday, toTimeMs } from '../../utils/wallClock';
import type { InvoiceDraft } from '../../models/invoiceDraft';
import type { CalendarDate } from '../../models/time';
import type { Context } from '../../operations/context';

const UNBILLED_DAY_COUNT = 14;
const PERIOD_DAY_COUNT = 28;
const SENDING_MINUTE_OF_DAY = 600;

type Outcome = 'sent' | 'partial' | 'paid' | 'reissued';

/** The latest sent invoices, newest first. All earlier ones are paid. */
const RECENT_OUTCOMES: Outcome[] = [
  'sent',
  'partial',
  'partial',
  'paid',
  'reissued',
];

const DRAFT_LINE = {
  description: 'Site survey and rigging plan',
  quantityHundredths: 100,
  rate: toRate(350_0000),
};

/** One draft for each project and period, oldest first. */
function listDrafts(context: Context, today: CalendarDate): InvoiceDraft[] {
  const lastDate = addDays(today, -UNBILLED_DAY_COUNT - 1);
  const drafts = listRecords(context.database, 'projects').flatMap(project => {
    const draft = createInvoiceDraft(context, { projectId: project.id });
    const itemsByPeriod = groupBy(
      listBillableItems(context, draft).filter(({ date }) => date <= lastDate),
      ({ date }) =>
        Math.floor(countDaysBetween(date, lastDate) / PERIOD_DAY_COUNT),
    );
    return [...itemsByPeriod].map(([periodIndex, items]) => ({
      ...draft,
      recordIds: items.map(item => item.id),
      issueDate: addDays(lastDate, 1 - periodIndex * PERIOD_DAY_COUNT),
      poNumber: project.clientId === 'harbor' ? `${7781 - periodIndex}` : '',
    }));
  });
  return sortBy(drafts, draft => draft.issueDate);
}

function sendOnIssueDate(context: Context, draft: InvoiceDraft): string {
  const { clock } = context.services;
  const timeMs = toTimeMs(
    { date: draft.issueDate, minuteOfDay: SENDING_MINUTE_OF_DAY },
    clock.getUtcOffset,
  );
  const services = {
    ...context.services,
    clock: { ...clock, getTimeMs: () => timeMs },
  };
  const invoiceId = saveInvoiceDraft(context, draft);
  freezeInvoice({ ...context, services }, { invoiceId });
  return invoiceId;
}

function addInvoice(
  context: Context,
  draft: InvoiceDraft,
  outcome: Outcome,
): void {
  if (outcome === 'reissued') {
    const invoiceId = sendOnIssueDate(context, { ...draft, termsDays: 0 });
    voidInvoice(context, invoiceId);
    context.database.write(transaction => transaction.updateIndexes());
  }
  const invoiceId = sendOnIssueDate(context, draft);
  if (outcome !== 'sent') {
    const { balance } = getInvoiceDetail(context, invoiceId).state;
    const isPartial = outcome === 'partial';
    savePayment(context, {
      invoiceId,
      amount: isPartial ? scaleAmount(balance, 2, 5) : balance,
      date: addDays(draft.issueDate, isPartial ? 10 : 12),
      method: draft.clientId === 'summit' ? 'check' : 'bankTransfer',
    });
  }
}

/** Bills all but the last two weeks. */
export function addDemoInvoices(context: Context): void {
  const drafts = listDrafts(context, getToday(context.services.clock));
  context.database.write(transaction => {
    updateSettings(transaction, {
      nextInvoiceNumber: 1001,
      paymentInstructions: 'Bank transfer or check to Focus Pull LLC.',
    });
    drafts.forEach((draft, index) => {
      const outcome = RECENT_OUTCOMES[drafts.length - 1 - index] ?? 'paid';
      addInvoice(context, draft, outcome);
      transaction.updateIndexes();
    });
    saveInvoiceDraft(context, {
      ...createInvoiceDraft(context, { clientId: 'summit' }),
      customLines: [DRAFT_LINE],
    });
  });
}
