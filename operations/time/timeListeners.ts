import type { Listener } from '../listeners';

export const TIME_LISTENERS: Listener[] = [];
