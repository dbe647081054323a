import type { Context } from '../../operations/context';

export async function addDemoExpenses(_context: Context): Promise<void> {}
