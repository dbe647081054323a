import { advanceClock, getLaterClock } from '../../data/merge/clocks';
import { getDeviceState } from '../deviceState';
import type { Reader } from './types';
import type { Clock } from '../../models/envelope';

export type ClockSource = {
  createClock: () => Clock;
  /** Makes every later clock greater than `clock`. */
  observe: (clock: Clock) => void;
  save: () => void;
};

/** The hybrid logical clock of one transaction. It is stored, so it survives a restart. */
export function createClockSource(
  reader: Reader,
  deviceId: string,
  getTimeMs: () => number,
): ClockSource {
  // Loaded on first use, so that a correction earlier in the transaction applies.
  let state: { lastClock: Clock; clockOffsetMs: number } | null = null;
  const loadState = () => {
    state ??= getDeviceState(reader);
    return state;
  };
  return {
    createClock: () => {
      const current = loadState();
      const nowMs = getTimeMs() + current.clockOffsetMs;
      current.lastClock = advanceClock(current.lastClock, nowMs, deviceId);
      return current.lastClock;
    },
    observe: clock => {
      const current = loadState();
      current.lastClock = getLaterClock(current.lastClock, clock);
    },
    save: () => {
      if (state) {
        // Unquoted, so that a tick is not reported as a change of deviceState.
        reader.executeSql('update deviceState set lastClock = ?', [
          state.lastClock,
        ]);
      }
    },
  };
}
