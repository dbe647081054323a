import { AppError } from '../../data/errors/AppError';
import { getDeviceState } from '../../storage/deviceState';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import type { ActiveTimer } from '../../models/activeTimer';
import type { Reader } from '../../storage/database/types';

export function getActiveTimer(reader: Reader): ActiveTimer {
  const timer = findActiveTimer(reader);
  if (!timer) {
    throw new AppError('timerNotRunning', 'activeTimer has no row');
  }
  return timer;
}

export function assertNotPaused(reader: Reader): void {
  if (getDeviceState(reader).isPaused) {
    throw new AppError('timersPaused', 'deviceState.isPaused is true');
  }
}
