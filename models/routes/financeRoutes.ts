export type FinanceRoutes = {
  TaxEstimate: { taxYear?: number };
};
