import { useClockTick } from '../../context/useClockTick';
import { hasSignal } from '../../data/mileage/odometer';
import { MS_PER_SECOND } from '../../utils/duration';
import type { LiveTrip } from '../../models/recordingTrip';

const CHECK_INTERVAL_MS = 5 * MS_PER_SECOND;

export function useHasSignal({ odometer }: LiveTrip): boolean {
  return hasSignal(odometer, useClockTick(CHECK_INTERVAL_MS));
}
