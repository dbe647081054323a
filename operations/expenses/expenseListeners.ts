import type { Listener } from '../listeners';

export const EXPENSE_LISTENERS: Listener[] = [];
