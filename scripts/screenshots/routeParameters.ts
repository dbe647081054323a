import type { Routes, TabRoutes } from '../../models/routes/routes';

export const MISSING_ID = 'missing';

const projectId = MISSING_ID;
const invoiceId = MISSING_ID;
const range = { from: '2027-01-01', to: '2027-01-31' };
const taxYear = 2027;

// Both tables are exhaustive by type, so a route that is absent here fails `tsc`.

export const TAB_PARAMETERS: TabRoutes = {
  Projects: undefined,
  Receipts: undefined,
  Invoices: undefined,
  Finances: undefined,
  Settings: undefined,
};

/** Parameters that open each route. Every id names a record that does not exist. */
export const ROUTE_PARAMETERS: Omit<Routes, 'Home'> = {
  OnboardingCurrency: undefined,
  OnboardingRounding: undefined,
  OnboardingPayRules: undefined,
  OnboardingFilingStatus: undefined,
  OnboardingPermissions: undefined,
  ProjectEdit: { projectId },
  ArchivedProjects: undefined,
  Clients: undefined,
  ClientEdit: { clientId: MISSING_ID },
  Groups: undefined,
  FlatItems: { projectId },
  FlatItemEdit: { projectId, flatItemId: MISSING_ID },
  DefaultPayRules: undefined,
  Permissions: undefined,
  Privacy: undefined,

  ProjectDetail: { projectId },
  EntryEdit: { projectId, entryId: MISSING_ID },
  EntryReview: undefined,
  TimerEdit: undefined,
  Templates: { projectId },
  TemplateEdit: { projectId, templateId: MISSING_ID },
  Recurrences: { projectId },
  RecurrenceEdit: { projectId, recurrenceId: MISSING_ID },
  TimeCard: { projectId },
  TimeCardPreview: { projectId, date: range.from, isPayShown: true },

  InvoiceBuilder: { invoiceId },
  InvoicePreview: { invoiceId },
  InvoiceDetail: { invoiceId },
  InvoiceReminder: { invoiceId },
  BusinessProfile: undefined,
  InvoiceBranding: undefined,
  NextInvoiceNumber: undefined,
  InvoiceDefaults: undefined,

  ReceiptScan: undefined,
  ExpenseEdit: { expenseId: MISSING_ID },
  ReceiptImage: { imageMediaId: MISSING_ID },
  TripRecording: undefined,
  TripEdit: { tripId: MISSING_ID },
  MileageRates: undefined,
  PerDiemRates: undefined,

  Profitability: { ...range, clientId: MISSING_ID },
  ProjectProfit: { ...range, projectId },
  ProjectMap: undefined,
  TaxEstimate: { taxYear },
  TaxRates: { taxYear },
  TaxRecords: { taxYear },
  TaxRecordEdit: { taxYear, type: 'quarterlyPayment', taxRecordId: MISSING_ID },

  Sync: undefined,
  SyncSetup: undefined,
  SyncPairing: undefined,
  SyncCode: undefined,
  SyncConflicts: undefined,
  ReplacedEdits: undefined,
  ServerAddress: undefined,

  Automation: undefined,
  CurrentShift: undefined,
  ClockInLink: { projectId },
  ClockOutLink: undefined,
  AddEntryLink: { projectId },
  Hours: { period: 'week' },
  TimerUndo: { timerId: MISSING_ID },

  Backup: undefined,
  Restore: undefined,
  Export: undefined,
  XeroExport: { range, clientId: null, projectId },
  Import: undefined,
  Unlock: undefined,
};
