import { MS_PER_SECOND } from '../../utils/duration';
import { getDistanceMeters } from '../../utils/geodesy';
import type { GpsPoint, Odometer } from '../../models/recordingTrip';

const MAXIMUM_ACCURACY_METERS = 50;
/** About 135 mph. */
const MAXIMUM_METERS_PER_SECOND = 60;
const MINIMUM_STEP_METERS = 50;
/** A step is this many times its ends' summed accuracy, so jitter never makes one. */
const STEP_ACCURACY_FACTOR = 3;
/** A longer interval between points is a loss of signal. */
const GAP_SECONDS = 30;

export const INITIAL_ODOMETER: Odometer = {
  routeMeters: 0,
  vertex: null,
  confirmed: null,
  candidate: null,
  gapMeters: 0,
};

/** iOS reports an invalid position with a negative accuracy. */
export function isAccurate({ accuracyMeters }: GpsPoint): boolean {
  return accuracyMeters >= 0 && accuracyMeters <= MAXIMUM_ACCURACY_METERS;
}

function getSeconds(from: GpsPoint, to: GpsPoint): number {
  return (to.timeMs - from.timeMs) / MS_PER_SECOND;
}

function getStepMeters(from: GpsPoint, to: GpsPoint): number {
  return Math.max(
    MINIMUM_STEP_METERS,
    STEP_ACCURACY_FACTOR * (from.accuracyMeters + to.accuracyMeters),
  );
}

function isReachable(from: GpsPoint, to: GpsPoint): boolean {
  const reachMeters = MAXIMUM_METERS_PER_SECOND * getSeconds(from, to);
  return getDistanceMeters(from, to) <= reachMeters + getStepMeters(from, to);
}

/** An outlier is a sudden detour: far from its neighbors, which are close to each other. */
function isOutlier(
  previous: GpsPoint | null,
  point: GpsPoint,
  next: GpsPoint,
): boolean {
  if (!previous) {
    return !isReachable(point, next);
  }
  const viaPointMeters =
    getDistanceMeters(previous, point) + getDistanceMeters(point, next);
  return (
    getSeconds(previous, next) <= GAP_SECONDS &&
    viaPointMeters >
      2 * getDistanceMeters(previous, next) + getStepMeters(previous, next)
  );
}

function confirmPoint(odometer: Odometer, point: GpsPoint): Odometer {
  const { vertex, confirmed } = odometer;
  if (!vertex || !confirmed) {
    return { ...odometer, vertex: point, confirmed: point };
  }
  const meters = getDistanceMeters(vertex, point);
  if (meters < getStepMeters(vertex, point)) {
    return { ...odometer, confirmed: point };
  }
  const isGap = getSeconds(confirmed, point) > GAP_SECONDS;
  return {
    ...odometer,
    routeMeters: odometer.routeMeters + meters,
    gapMeters:
      odometer.gapMeters + (isGap ? getDistanceMeters(confirmed, point) : 0),
    vertex: point,
    confirmed: point,
  };
}

/** Ignores a point that is inaccurate, out of order or an impossible jump. */
export function advanceOdometer(odometer: Odometer, point: GpsPoint): Odometer {
  const { confirmed, candidate } = odometer;
  if (
    !isAccurate(point) ||
    (candidate && point.timeMs <= candidate.timeMs) ||
    (confirmed && !isReachable(confirmed, point))
  ) {
    return odometer;
  }
  if (!candidate || isOutlier(confirmed, candidate, point)) {
    return { ...odometer, candidate: point };
  }
  const advanced = confirmPoint(odometer, candidate);
  return {
    ...advanced,
    candidate: isReachable(candidate, point) ? point : null,
  };
}

/** Includes the unfinished last step, unless the vehicle has never moved. */
export function getOdometerMeters(odometer: Odometer): number {
  const { routeMeters, vertex, confirmed } = odometer.candidate
    ? confirmPoint(odometer, odometer.candidate)
    : odometer;
  return routeMeters > 0 && vertex && confirmed
    ? routeMeters + getDistanceMeters(vertex, confirmed)
    : routeMeters;
}

export function hasPosition({ candidate, confirmed }: Odometer): boolean {
  return candidate !== null || confirmed !== null;
}
