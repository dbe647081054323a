import { useSyncExternalStore } from 'react';
import { MS_PER_MINUTE } from '../utils/duration';
import { getToday } from '../utils/wallClock';
import { useServices } from './useServices';
import type { CalendarDate } from '../models/time';
import type { Unsubscribe } from '../utils/createEmitter';

function subscribeToMinutes(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, MS_PER_MINUTE);
  return () => clearInterval(intervalId);
}

/** Returns the local date, and renders again when it changes. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToMinutes, () => getToday(clock));
}
