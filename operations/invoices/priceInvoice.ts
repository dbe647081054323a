import { composeInvoiceContent } from '../../data/invoices/composeInvoiceContent';
import {
  createCustomLine,
  createExpenseLine,
  createFlatItemLine,
  createMileageLine,
  createPerDiemLine,
} from '../../data/invoices/createLines';
import { describePayLine } from '../../data/invoices/describePayLine';
import { listPayRules } from '../../data/pay/payRules';
import { countUnmarkedDates } from '../../data/perDiem/countUnmarkedDates';
import { getBillingFingerprint } from '../../data/sync/getBillingFingerprint';
import { loadBillables } from '../../storage/invoices/billables';
import { loadPayLineRules } from '../../storage/invoices/loadPayLineRules';
import { getSettings } from '../../storage/settings';
import { addDays } from '../../utils/calendarDate';
import { pricePerDiem } from '../perDiem/pricePerDiem';
import type {
  InvoiceDraft,
  InvoiceSelection,
  ProjectPerDiemPrice,
} from '../../models/invoiceDraft';
import type { Rate } from '../../models/money';
import type { InvoiceContent } from '../../models/records/invoiceContent';
import type { Billables } from '../../storage/invoices/billables';
import type { Context } from '../context';
import type { PerDiemRequest } from '../perDiem/pricePerDiem';

export type PricedInvoice = {
  content: InvoiceContent;
  /** For each selected project that pays per diem. */
  perDiemPrices: ProjectPerDiemPrice[];
};

function findDayRate(context: Context, request: PerDiemRequest): Rate | null {
  const price = pricePerDiem(context, { ...request, dayAdjustment: 1 });
  return price.status === 'priced' ? (price.charges[0]?.rate ?? null) : null;
}

function listPerDiemPrices(
  context: Context,
  { invoiceId, perDiemAdjustments }: InvoiceSelection,
  { projects, entries }: Billables,
): ProjectPerDiemPrice[] {
  return projects.flatMap(({ id: projectId, name, perDiem }) => {
    const request = {
      ...perDiemAdjustments.find(item => item.projectId === projectId),
      projectId,
      entries,
      invoiceId,
    };
    const price = pricePerDiem(context, request);
    const isRelevant =
      perDiem !== null ||
      price.status !== 'priced' ||
      price.days.length > 0 ||
      price.charges.length > 0;
    if (!isRelevant) {
      return [];
    }
    return {
      ...price,
      projectId,
      projectName: name,
      unmarkedDateCount: countUnmarkedDates(
        entries.filter(entry => entry.projectId === projectId),
      ),
      firstDayRate:
        price.status === 'priced' && price.charges.length === 0
          ? findDayRate(context, request)
          : null,
    };
  });
}

/** Prices `draft` without saving it. Records that are not billable are left out. */
export function priceInvoice(
  context: Context,
  draft: InvoiceDraft,
): PricedInvoice {
  const { database } = context;
  const selected = loadBillables(database, draft, draft.recordIds);
  const { projects, entries, adjustments, flatItems, expenses, trips } =
    selected;
  const perDiemPrices = listPerDiemPrices(context, draft, selected);
  const perDiems = perDiemPrices.filter(price => price.status === 'priced');
  const entryLines = entries.flatMap(entry => entry.payLines);
  const getLineRules = loadPayLineRules(database, projects);

  const content = composeInvoiceContent({
    clientId: draft.clientId,
    projectId: draft.projectId,
    issueDate: draft.issueDate,
    dueDate: addDays(draft.issueDate, draft.termsDays),
    poNumber: draft.poNumber,
    notes: draft.notes,
    discountRule: draft.discountRule,
    salesTaxThousandths: draft.salesTaxThousandths,
    projects: projects.map(({ id, name }) => ({ id, name })),
    recordFingerprints: Object.fromEntries(
      [...entries, ...flatItems, ...expenses, ...trips].map(record => [
        record.id,
        getBillingFingerprint(record),
      ]),
    ),
    timeSheet: entries.map(({ id, projectId, shift, hasPerDiem }) => ({
      id,
      projectId,
      shift,
      hasPerDiem,
    })),
    payLines: [...entryLines, ...adjustments.flatMap(it => it.payLines)],
    payRules: listPayRules(entryLines, {
      getRules: line => getLineRules(line).rules,
      weekStartDay: getSettings(database).weekStartDay,
    }),
    describePayLine: line => describePayLine(line, getLineRules(line)),
    perDiemDays: perDiems.flatMap(price => price.days),
    perDiemAdjustments: draft.perDiemAdjustments,
    itemLines: [
      ...flatItems.map(createFlatItemLine),
      ...draft.customLines.map(createCustomLine),
      ...perDiems.flatMap(({ projectId, charges }) =>
        charges.map(charge => createPerDiemLine(projectId, charge)),
      ),
      ...trips.map(createMileageLine),
      ...expenses.map(createExpenseLine),
    ],
  });
  return { content, perDiemPrices };
}
