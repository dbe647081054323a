import { addDemoExpenses } from './addDemoExpenses';
import { addDemoInvoices } from './addDemoInvoices';
import { addDemoProjects } from './addDemoProjects';
import { addDemoTaxRecords } from './addDemoTaxRecords';
import { addDemoTime } from './addDemoTime';
import type { Context } from '../../operations/context';

/** Fills a fresh install with a freelancer's last months, relative to today. */
export async function addDemoData(context: Context): Promise<void> {
  addDemoProjects(context);
  await addDemoTime(context);
  await addDemoExpenses(context);
  addDemoInvoices(context);
  addDemoTaxRecords(context);
}
