import type { Clock } from '../../models/envelope';

const TIME_DIGITS = 13;
const COUNTER_DIGITS = 5;
const COUNTER_LIMIT = 10 ** COUNTER_DIGITS;

export type ClockParts = { timeMs: number; counter: number; deviceId: string };

export function formatClock({ timeMs, counter, deviceId }: ClockParts): Clock {
  const timeText = String(timeMs).padStart(TIME_DIGITS, '0');
  const counterText = String(counter).padStart(COUNTER_DIGITS, '0');
  return `${timeText}-${counterText}-${deviceId}`;
}

export function parseClock(clock: Clock): ClockParts {
  const [timeText, counterText, ...deviceIdParts] = clock.split('-');
  return {
    timeMs: Number(timeText),
    counter: Number(counterText),
    deviceId: deviceIdParts.join('-'),
  };
}

/** The clock of generated values, which every edit or delete by the user beats. */
export function createMinimumClock(deviceId: string): Clock {
  return formatClock({ timeMs: 0, counter: 0, deviceId });
}

/** Returns a clock greater than `lastClock`, also when `nowMs` stalls or regresses. */
export function advanceClock(
  lastClock: Clock,
  nowMs: number,
  deviceId: string,
): Clock {
  const last = parseClock(lastClock);
  if (nowMs > last.timeMs) {
    return formatClock({ timeMs: nowMs, counter: 0, deviceId });
  }
  const counter = last.counter + 1;
  return formatClock({
    timeMs: last.timeMs + Math.floor(counter / COUNTER_LIMIT),
    counter: counter % COUNTER_LIMIT,
    deviceId,
  });
}

export function getLaterClock(first: Clock, second: Clock): Clock {
  return first > second ? first : second;
}
