import { scaleHalfUp } from '../../utils/arithmetic';
import { MINUTES_PER_HOUR } from '../../utils/duration';
import { formatCount } from '../format/text';
import { convertAmountToRate, toRate } from '../money/arithmetic';
import { getBilledRecordId, isAdjustment } from '../pay/billing';
import { getPerDiemTitle } from '../perDiem/getPerDiemTitle';
import { HUNDREDTHS_PER_UNIT, priceLine } from './mergeLines';
import type { CustomLine } from '../../models/invoiceDraft';
import type { PayLine } from '../../models/payLine';
import type { PerDiemCharge } from '../../models/perDiem';
import type { Expense } from '../../models/records/expense';
import type { FlatItem } from '../../models/records/flatItem';
import type { InvoiceLine } from '../../models/records/invoiceContent';
import type { Trip } from '../../models/records/trip';

const HUNDREDTHS_PER_TENTH = 10;

const ITEM_UNITS: Partial<Record<PayLine['kind'], InvoiceLine['unit']>> = {
  dayRate: 'day',
  kitFee: 'day',
  mealPenalty: 'halfHour',
};

type Figures = Pick<InvoiceLine, 'unit' | 'quantity' | 'rate'>;

type LineFields = Pick<InvoiceLine, 'kind' | 'description' | 'amount'> &
  Partial<InvoiceLine>;

/**
 * A line is one item at its amount, unless the given quantity and rate
 * multiply out to that amount.
 */
export function createLine(fields: LineFields): InvoiceLine {
  const singleItem = {
    unit: 'item',
    quantity: HUNDREDTHS_PER_UNIT,
    rate: convertAmountToRate(fields.amount),
  } as const;
  const line = {
    projectId: null,
    recordIds: [],
    detail: '',
    dates: [],
    isAdjustment: false,
    receiptMediaId: null,
    ...singleItem,
    ...fields,
  };
  return priceLine(line) === line.amount ? line : { ...line, ...singleItem };
}

/** Imported work has only hours and an amount, so its hourly rate is derived. */
function getImportedFigures({ workedMinutes, amount }: PayLine): Figures {
  const rate = scaleHalfUp(
    convertAmountToRate(amount),
    MINUTES_PER_HOUR,
    Math.max(workedMinutes, 1),
  );
  return { unit: 'hour', quantity: workedMinutes, rate: toRate(rate) };
}

function getFigures(payLine: PayLine): Figures {
  const { kind, unit, quantity, rate } = payLine;
  if (kind === 'imported') {
    return getImportedFigures(payLine);
  }
  if (unit === 'minute') {
    return { unit: 'hour', quantity, rate };
  }
  return {
    unit: ITEM_UNITS[kind] ?? 'item',
    quantity: quantity * HUNDREDTHS_PER_UNIT,
    rate,
  };
}

function getTimeDetail(payLine: PayLine): string {
  if (!isAdjustment(payLine)) {
    return '';
  }
  if (payLine.amount >= 0) {
    return 'Due on work invoiced earlier';
  }
  return payLine.unit === 'minute'
    ? 'Credit for hours invoiced earlier at this rate'
    : 'Credit for a charge invoiced earlier';
}

export function createTimeLine(
  payLine: PayLine,
  description: string,
): InvoiceLine {
  return createLine({
    kind: payLine.kind,
    projectId: payLine.projectId,
    recordIds: [getBilledRecordId(payLine)],
    description,
    detail: getTimeDetail(payLine),
    isAdjustment: isAdjustment(payLine),
    dates: [payLine.workDate],
    ...getFigures(payLine),
    amount: payLine.amount,
  });
}

export function createFlatItemLine(item: FlatItem): InvoiceLine {
  return createLine({
    kind: 'flatItem',
    projectId: item.projectId,
    recordIds: [item.id],
    description: item.description,
    dates: [item.date],
    quantity: item.price.quantityHundredths,
    rate: item.price.unitRate,
    amount: item.price.amount,
  });
}

export function createExpenseLine(expense: Expense): InvoiceLine {
  return createLine({
    kind: 'expense',
    projectId: expense.projectId,
    recordIds: [expense.id],
    description: expense.merchant || 'Expense',
    dates: [expense.date],
    amount: expense.amount,
    receiptMediaId: expense.imageMediaId,
  });
}

export function createMileageLine(trip: Trip): InvoiceLine {
  return createLine({
    kind: 'mileage',
    projectId: trip.projectId,
    recordIds: [trip.id],
    description: 'Mileage',
    detail: trip.purpose,
    dates: [trip.date],
    unit: 'mile',
    quantity: trip.mileage.milesTenths * HUNDREDTHS_PER_TENTH,
    rate: trip.mileage.ratePerMile,
    amount: trip.mileage.amount,
  });
}

export function createPerDiemLine(
  projectId: string,
  charge: PerDiemCharge,
): InvoiceLine {
  const addedDayCount = charge.dayCount - charge.workDates.length;
  const addedDays =
    addedDayCount > 0 ? `${formatCount(addedDayCount, 'day')} added · ` : '';
  return createLine({
    kind: 'perDiem',
    projectId,
    description: getPerDiemTitle(charge),
    detail: [`${addedDays}Meals and incidentals`, charge.placeName]
      .filter(Boolean)
      .join(', '),
    dates: charge.workDates,
    unit: 'day',
    quantity: charge.dayCount * HUNDREDTHS_PER_UNIT,
    rate: charge.rate,
    amount: charge.amount,
  });
}

export function createCustomLine({
  description,
  quantityHundredths: quantity,
  rate,
}: CustomLine): InvoiceLine {
  const amount = priceLine({ unit: 'item', quantity, rate });
  return createLine({ kind: 'custom', description, quantity, rate, amount });
}
