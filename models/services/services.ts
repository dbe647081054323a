import type { CoreServices } from './coreServices';
import type { ExpenseServices } from './expenseServices';
import type { InvoiceServices } from './invoiceServices';
import type { MapServices } from './mapServices';
import type { SyncServices } from './syncServices';
import type { SystemServices } from './systemServices';
import type { TransferServices } from './transferServices';
import type { UiServices } from './uiServices';

/** Everything outside the app. Each entry point supplies one implementation. */
export type Services = CoreServices &
  UiServices &
  InvoiceServices &
  ExpenseServices &
  MapServices &
  SyncServices &
  SystemServices &
  TransferServices;
