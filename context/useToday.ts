import { useCallback, useSyncExternalStore } from 'react';
import { MS_PER_MINUTE } from '../utils/duration';
import { getToday } from '../utils/wallClock';
import { useServices } from './useServices';
import type { CalendarDate } from '../models/time';

/** Returns the local date, checked each minute and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const { appState, clock } = useServices();

  const subscribe = useCallback(
    (listener: () => void) => {
      const intervalId = setInterval(listener, MS_PER_MINUTE);
      const unsubscribe = appState.subscribe(listener);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [appState],
  );

  return useSyncExternalStore(subscribe, () => getToday(clock));
}
