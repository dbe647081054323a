import { createCoreServices } from './core/createCoreServices';
import { createExpenseServices } from './expenses/createExpenseServices';
import { createInvoiceServices } from './invoices/createInvoiceServices';
import { createMapServices } from './maps/createMapServices';
import { createSyncServices } from './sync/createSyncServices';
import { createSystemServices } from './system/createSystemServices';
import { createTransferServices } from './transfer/createTransferServices';
import { createUiServices } from './ui/createUiServices';
import type { Services } from '../models/services/services';

export function createServices(): Services {
  return {
    ...createCoreServices(),
    ...createUiServices(),
    ...createInvoiceServices(),
    ...createExpenseServices(),
    ...createMapServices(),
    ...createSyncServices(),
    ...createSystemServices(),
    ...createTransferServices(),
  };
}
