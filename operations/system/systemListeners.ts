import type { Listener } from '../listeners';

export const SYSTEM_LISTENERS: Listener[] = [];
