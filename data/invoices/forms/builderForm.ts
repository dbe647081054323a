import { getMonthRange } from '../../../utils/calendarDate';
import { createCustomLine } from '../createLines';
import { computeInvoiceTotals } from '../invoiceTotals';
import { formatPercentInput } from './fields';
import type {
  BuilderFormResult,
  BuilderFormSchema,
  BuilderFormValues,
} from './builderFormSchema';
import type { InvoiceDraft } from '../../../models/invoiceDraft';
import type {
  DiscountRule,
  InvoiceLine,
  PerDiemAdjustment,
} from '../../../models/records/invoiceContent';
import type { Formatter } from '../../format/createFormatter';
import type { TotalsContent } from '../labels';

export const EMPTY_CUSTOM_LINE = {
  description: '',
  quantityHundredths: '1',
  rate: '',
};

function getDiscountValues(
  formatter: Formatter,
  rule: DiscountRule | null,
): BuilderFormValues['discount'] {
  if (rule?.kind === 'amount') {
    const amount = formatter.formatAmountInput(rule.amount);
    return { kind: 'amount', percent: '', amount };
  }
  const percent = formatPercentInput(formatter, rule?.percentThousandths ?? 0);
  return { kind: 'percent', percent, amount: '' };
}

function getPerDiemValues(
  formatter: Formatter,
  { perDiemAdjustments }: InvoiceDraft,
  projectId: string,
): BuilderFormValues['perDiems'][number] {
  const adjustment = perDiemAdjustments.find(it => it.projectId === projectId);
  const amount = adjustment?.fallbackAmount;
  return {
    projectId,
    dayAdjustment: adjustment?.dayAdjustment ?? 0,
    fallbackAmount: amount ? formatter.formatAmountInput(amount) : '',
  };
}

export function getBuilderFormValues(
  formatter: Formatter,
  draft: InvoiceDraft,
  projectIds: string[],
): BuilderFormValues {
  return {
    clientId: draft.clientId,
    projectId: draft.projectId,
    period: 'all',
    from: getMonthRange(draft.issueDate).from,
    to: draft.issueDate,
    toggledIds: [],
    perDiems: projectIds.map(id => getPerDiemValues(formatter, draft, id)),
    customLines: draft.customLines.map(line => ({
      description: line.description,
      quantityHundredths: formatter.formatInput(line.quantityHundredths, 2),
      rate: formatter.formatRateInput(line.rate),
    })),
    discount: getDiscountValues(formatter, draft.discountRule),
    salesTaxThousandths: formatPercentInput(
      formatter,
      draft.salesTaxThousandths,
    ),
    issueDate: draft.issueDate,
    termsDays: String(draft.termsDays),
    poNumber: draft.poNumber,
    notes: draft.notes,
  };
}

function toDiscountRule(
  discount: BuilderFormResult['discount'] | undefined,
): DiscountRule | null {
  if (discount?.kind === 'amount') {
    return discount.amount ? { kind: 'amount', amount: discount.amount } : null;
  }
  return discount?.percent
    ? { kind: 'percent', percentThousandths: discount.percent }
    : null;
}

function isAdjusted(perDiem: PerDiemAdjustment): boolean {
  return perDiem.dayAdjustment !== 0 || perDiem.fallbackAmount !== null;
}

export function toInvoiceDraft(
  result: BuilderFormResult,
  { invoiceId, recordIds }: Pick<InvoiceDraft, 'invoiceId' | 'recordIds'>,
): InvoiceDraft {
  return {
    invoiceId,
    recordIds,
    clientId: result.clientId,
    projectId: result.projectId,
    perDiemAdjustments: result.perDiems.filter(isAdjusted),
    customLines: result.customLines,
    discountRule: toDiscountRule(result.discount),
    salesTaxThousandths: result.salesTaxThousandths,
    issueDate: result.issueDate,
    termsDays: result.termsDays,
    poNumber: result.poNumber,
    notes: result.notes,
  };
}

/** Reads a form that is still being typed in: an unreadable amount counts as empty. */
export function readPerDiemAdjustments(
  schema: BuilderFormSchema,
  perDiems: BuilderFormValues['perDiems'],
): PerDiemAdjustment[] {
  const amountField = schema.shape.perDiems.element.shape.fallbackAmount;
  return perDiems
    .map(perDiem => ({
      ...perDiem,
      fallbackAmount:
        amountField.safeParse(perDiem.fallbackAmount).data ?? null,
    }))
    .filter(isAdjusted);
}

/** Totals a form that is still being typed in: unreadable fields count as empty. */
export function readBuilderTotals(
  { shape }: BuilderFormSchema,
  values: BuilderFormValues,
  quotedLines: InvoiceLine[],
): TotalsContent {
  const priceSchema = shape.customLines.element.omit({ description: true });
  const customLines = values.customLines.flatMap(line => {
    const { data } = priceSchema.safeParse(line);
    return data ? createCustomLine({ ...data, description: '' }) : [];
  });
  const content = {
    lines: [...quotedLines, ...customLines],
    discountRule: toDiscountRule(
      shape.discount.safeParse(values.discount).data,
    ),
    salesTaxThousandths:
      shape.salesTaxThousandths.safeParse(values.salesTaxThousandths).data ?? 0,
  };
  return { ...content, ...computeInvoiceTotals(content) };
}
