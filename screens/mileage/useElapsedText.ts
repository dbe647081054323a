import { useSyncExternalStore } from 'react';
import { useServices } from '../../context/useServices';
import { formatDuration } from '../../data/format/text';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../utils/duration';
import type { Unsubscribe } from '../../utils/createEmitter';

function subscribeToSeconds(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, MS_PER_SECOND);
  return () => clearInterval(intervalId);
}

/** Returns the time since `startMs`, and renders again when the minute changes. */
export function useElapsedText(startMs: number): string {
  const { clock } = useServices();
  const minutes = useSyncExternalStore(subscribeToSeconds, () =>
    Math.floor((clock.getTimeMs() - startMs) / MS_PER_MINUTE),
  );
  return minutes > 0 ? formatDuration(minutes) : 'just started';
}
