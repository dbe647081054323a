import { MS_PER_SECOND } from '../../utils/duration';
import { getDistanceMeters } from '../../utils/geodesy';
import type { GpsPoint, SpeedIntegral } from '../../models/recordingTrip';

// A receiver measures speed by Doppler shift, far more accurately than position,
// and speed follows the corners that a line between positions cuts.

/** A lower speed is noise at a standstill, or stands for a missing one. */
const MINIMUM_METERS_PER_SECOND = 1.5;
/** About 135 mph. */
export const MAXIMUM_METERS_PER_SECOND = 60;
const MAXIMUM_INTERPOLATION_SECONDS = 10;
/** A short run of points without speeds is a stop when the speeds at its ends are this low. */
const STOPPING_METERS_PER_SECOND = 4;
const MINIMUM_STOP_SECONDS = 2.5;
/** A long interval is a stop when its ends are within this multiple of their summed accuracy. */
const STOP_ACCURACY_FACTOR = 2;

/** Returns 0 for an absent, negative or impossible `metersPerSecond`. */
function getMetersPerSecond({ metersPerSecond = 0 }: GpsPoint): number {
  const isValid =
    metersPerSecond > 0 && metersPerSecond <= MAXIMUM_METERS_PER_SECOND;
  return isValid ? metersPerSecond : 0;
}

function isMoving(point: GpsPoint): boolean {
  return getMetersPerSecond(point) >= MINIMUM_METERS_PER_SECOND;
}

export function getSeconds(from: GpsPoint, to: GpsPoint): number {
  return (to.timeMs - from.timeMs) / MS_PER_SECOND;
}

/** Returns `null` when the vehicle moved at a speed that cannot be interpolated. */
function findMovingSeconds(
  from: GpsPoint,
  previous: GpsPoint,
  to: GpsPoint,
): number | null {
  const seconds = getSeconds(from, to);
  // Around a stop the vehicle moves for about one interval between points.
  const intervalSeconds = getSeconds(previous, to);
  if (seconds > MAXIMUM_INTERPOLATION_SECONDS) {
    const jitterMeters =
      STOP_ACCURACY_FACTOR * (from.accuracyMeters + to.accuracyMeters);
    const isStop =
      intervalSeconds <= MAXIMUM_INTERPOLATION_SECONDS &&
      getDistanceMeters(from, to) <= jitterMeters;
    return isStop ? intervalSeconds : null;
  }
  const topMetersPerSecond = Math.max(...[from, to].map(getMetersPerSecond));
  if (topMetersPerSecond <= STOPPING_METERS_PER_SECOND) {
    return seconds >= MINIMUM_STOP_SECONDS ? intervalSeconds : seconds;
  }
  return isMoving(from) ? seconds : null;
}

/** `previous` is the point before `point`, with or without a speed. */
export function advanceSpeedIntegral(
  { meters, sample }: SpeedIntegral,
  previous: GpsPoint,
  point: GpsPoint,
): SpeedIntegral {
  const seconds = findMovingSeconds(sample, previous, point);
  if (meters === null || seconds === null) {
    return { meters: null, sample: isMoving(point) ? point : sample };
  }
  const meanMetersPerSecond =
    (getMetersPerSecond(sample) + getMetersPerSecond(point)) / 2;
  return isMoving(point)
    ? { meters: meters + meanMetersPerSecond * seconds, sample: point }
    : { meters, sample };
}

/** Whether `point` lacks a speed that a later point can still interpolate. */
export function isAwaitingSpeed(
  { sample }: SpeedIntegral,
  point: GpsPoint,
): boolean {
  return (
    !isMoving(point) &&
    isMoving(sample) &&
    getSeconds(sample, point) <= MAXIMUM_INTERPOLATION_SECONDS
  );
}
