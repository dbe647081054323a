import { useRef } from 'react';
import { useServices } from '../../context/useServices';

const DOUBLE_TAP_MS = 600;

/** Runs `action`, unless another ran within `DOUBLE_TAP_MS`. */
export type GuardTap = (action: () => unknown) => void;

/** One guard serves a whole list, because removing a card moves the next one's button to its position. */
export function useDoubleTapGuard(): GuardTap {
  const { clock } = useServices();
  const lastTapMsRef = useRef(-Infinity);
  return action => {
    const timeMs = clock.getTimeMs();
    if (Math.abs(timeMs - lastTapMsRef.current) >= DOUBLE_TAP_MS) {
      lastTapMsRef.current = timeMs;
      action();
    }
  };
}
