import { getDeviceState } from '../../storage/deviceState';
import { findActiveTimer } from '../../storage/timer/activeTimer';
import { endBreak, startBreak } from '../timer/breaks';
import { clockOutUnattended } from './unattendedTimer';
import type { TimerCommand } from '../../models/services/systemServices';
import type { Context } from '../context';

type Request = { type: TimerCommand; timerId: string; timeMs: number };

/** A button of the live status. `timerId` keeps an outdated status off a newer timer. */
export async function handleTimerCommand(
  context: Context,
  { type, timerId, timeMs }: Request,
): Promise<void> {
  const { database, services } = context;
  if (
    findActiveTimer(database)?.id !== timerId ||
    getDeviceState(database).isPaused
  ) {
    return;
  }
  if (type !== 'clockOut') {
    const changeBreak = type === 'startBreak' ? startBreak : endBreak;
    changeBreak(context, { timeMs });
    return;
  }
  const notification = database.write(() =>
    clockOutUnattended(context, timeMs),
  );
  if (notification) {
    await services.notifications.show(notification);
  }
}
