import type { Amount, Rate } from './money';
import type { PayLine } from './payLine';
import type { PerDiemPrice } from './perDiem';
import type {
  InvoiceContent,
  InvoiceLine,
  PerDiemAdjustment,
} from './records/invoiceContent';
import type { Shift } from './records/timeEntry';
import type { DayType } from './records/workDay';
import type { CalendarDate } from './time';

/** Whose records an invoice can bill. */
export type InvoiceScope = {
  /** The draft being edited, whose own records stay available. */
  invoiceId: string | null;
  clientId: string;
  /** `null` for all of the client's projects. */
  projectId: string | null;
};

export type InvoiceSelection = InvoiceScope & {
  recordIds: string[];
  perDiemAdjustments: PerDiemAdjustment[];
};

export type CustomLine = {
  description: string;
  quantityHundredths: number;
  rate: Rate;
};

/** What the user decides about an invoice. Its lines and totals follow from it. */
export type InvoiceDraft = InvoiceSelection &
  Pick<
    InvoiceContent,
    'issueDate' | 'poNumber' | 'notes' | 'discountRule' | 'salesTaxThousandths'
  > & { termsDays: number; customLines: CustomLine[] };

/** A record as the builder lists it. */
export type BillableItem = {
  id: string;
  projectId: string;
  projectName: string;
  date: CalendarDate;
  amount: Amount;
} & (
  | {
      kind: 'entry';
      shift: Shift;
      workedMinutes: number;
      hasOverlap: boolean;
      /** Set while the date has no day type, and probably should. */
      suggestedDayType: DayType | null;
    }
  | { kind: 'adjustment'; payLines: PayLine[] }
  | { kind: 'flatItem' | 'expense' | 'trip'; line: InvoiceLine }
);

export type ProjectPerDiemPrice = PerDiemPrice & {
  projectId: string;
  projectName: string;
  /** The selected work dates on which no entry has per diem. */
  unmarkedDateCount: number;
  /** What a first day would cost. `null` when there are charges, or no rate. */
  firstDayRate: Rate | null;
};

/** The priced selection, without custom lines, discount and tax. */
export type InvoiceQuote = {
  lines: InvoiceLine[];
  perDiemPrices: ProjectPerDiemPrice[];
};
