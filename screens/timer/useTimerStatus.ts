import { useClockTick } from '../../context/useClockTick';
import { useGetTimerStatusQuery } from '../../store/timerApi';
import { MS_PER_MINUTE } from '../../utils/duration';

/** The query of the running timer's status, which is priced again each minute. */
export function useTimerStatus() {
  return useGetTimerStatusQuery(useClockTick(MS_PER_MINUTE));
}
