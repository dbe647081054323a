import { notifyRecoveredTimers } from './timer/notifyRecoveredTimers';
import type { Listener } from '../operations/listeners';

export const SYNC_LISTENERS: Listener[] = [
  { tableNames: ['recoveredTimerNotices'], run: notifyRecoveredTimers },
];
