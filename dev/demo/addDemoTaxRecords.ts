import type { Context } from '../../operations/context';

export async function addDemoTaxRecords(_context: Context): Promise<void> {}
