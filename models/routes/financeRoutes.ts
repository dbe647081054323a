import type { TaxRecord } from '../records/taxRecord';
import type { DateRange } from '../time';

export type FinanceRoutes = {
  /** All clients and projects, or those of one client. */
  Profitability: DateRange & { clientId?: string };
  ProjectProfit: DateRange & { projectId: string };
  ProjectMap: undefined;
  TaxEstimate: { taxYear: number };
  TaxRates: { taxYear: number };
  TaxRecords: { taxYear: number };
  TaxRecordEdit: {
    taxYear: number;
    type: TaxRecord['type'];
    taxRecordId?: string;
    /** The amount that a new record opens with. */
    amount?: TaxRecord['amount'];
  };
};
