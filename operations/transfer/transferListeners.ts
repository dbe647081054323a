import type { Listener } from '../listeners';

export const TRANSFER_LISTENERS: Listener[] = [];
