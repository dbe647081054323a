import type { Listener } from '../listeners';

export const INVOICE_LISTENERS: Listener[] = [];
