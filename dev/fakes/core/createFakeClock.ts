import { MS_PER_MINUTE } from '../../../utils/duration';
import type { GetUtcOffset } from '../../../models/time';

export function createGetUtcOffset(timeZone: string): GetUtcOffset {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return timeMs => {
    const [, sign = '+', hours = '0', minutes = '0'] =
      /GMT([+-])(\d+):(\d+)/.exec(format.format(timeMs)) ?? [];
    const offset = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? -offset : offset;
  };
}

export type FakeClockOptions = {
  timeMs: number;
  timeZone: string;
  /** Whether time passes by itself. */
  isRunning: boolean;
};

export function createFakeClock(options: FakeClockOptions) {
  const getElapsedMs = () => (options.isRunning ? Date.now() : 0);
  let originMs = options.timeMs - getElapsedMs();
  let getUtcOffset = createGetUtcOffset(options.timeZone);
  return {
    getTimeMs: () => originMs + getElapsedMs(),
    getUtcOffset: (timeMs: number) => getUtcOffset(timeMs),
    setTimeMs: (timeMs: number) => {
      originMs = timeMs - getElapsedMs();
    },
    advanceMinutes: (minutes: number) => {
      originMs += minutes * MS_PER_MINUTE;
    },
    setTimeZone: (timeZone: string) => {
      getUtcOffset = createGetUtcOffset(timeZone);
    },
  };
}
