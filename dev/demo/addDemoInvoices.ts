import type { Context } from '../../operations/context';

export async function addDemoInvoices(_context: Context): Promise<void> {}
