import { useCallback, useSyncExternalStore } from 'react';
import { MS_PER_SECOND } from '../utils/duration';
import { useServices } from './useServices';

/**
 * Returns the current time, rounded down to a multiple of `periodMs` after
 * `originMs`, and renders again only when that changes.
 */
export function useClockTick(periodMs: number, originMs = 0): number {
  const { clock } = useServices();

  // The clock is read each second, because it can jump or the app can sleep.
  const subscribe = useCallback(
    (listener: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout>;
      const scheduleTick = () => {
        const phaseMs = Math.abs(clock.getTimeMs() - originMs) % MS_PER_SECOND;
        timeoutId = setTimeout(() => {
          scheduleTick();
          listener();
        }, MS_PER_SECOND - phaseMs);
      };
      scheduleTick();
      return () => clearTimeout(timeoutId);
    },
    [clock, originMs],
  );

  return useSyncExternalStore(
    subscribe,
    () =>
      originMs +
      Math.floor((clock.getTimeMs() - originMs) / periodMs) * periodMs,
  );
}
