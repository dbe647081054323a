import { sumBy } from '../../utils/arithmetic';
import { MS_PER_SECOND } from '../../utils/duration';
import { getDistanceMeters } from '../../utils/geodesy';
import type { GpsPoint, Odometer } from '../../models/recordingTrip';

const MAXIMUM_ACCURACY_METERS = 50;
/** About 135 mph. */
const MAXIMUM_METERS_PER_SECOND = 60;
const MINIMUM_STEP_METERS = 50;
/** A step is this many times its ends' summed accuracy, so jitter never makes one. */
const STEP_ACCURACY_FACTOR = 3;
/** In multiples of a corner's accuracy: the length of each leg, and what they add to the step. */
const LEG_ACCURACY_FACTOR = 4;
const DETOUR_ACCURACY_FACTOR = 1.5;
const TRAIL_LENGTH = 12;
/** A longer interval between points is a loss of signal. */
const GAP_SECONDS = 30;

export const INITIAL_ODOMETER: Odometer = {
  routeMeters: 0,
  vertex: null,
  trail: [],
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
  previous: GpsPoint | undefined,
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

/** The straight distance, or the distance by way of a corner that stands out from the jitter. */
function measureStep(from: GpsPoint, trail: GpsPoint[], to: GpsPoint): number {
  const straightMeters = getDistanceMeters(from, to);
  const cornerDistances = trail.flatMap(corner => {
    const legs = [from, to].map(end => getDistanceMeters(end, corner));
    const meters = sumBy(legs, leg => leg);
    const isCorner =
      Math.min(...legs) > LEG_ACCURACY_FACTOR * corner.accuracyMeters &&
      meters - straightMeters > DETOUR_ACCURACY_FACTOR * corner.accuracyMeters;
    return isCorner ? meters : [];
  });
  return Math.max(straightMeters, ...cornerDistances);
}

function confirmPoint(odometer: Odometer, point: GpsPoint): Odometer {
  const { vertex, trail } = odometer;
  const previous = trail.at(-1);
  if (!vertex || !previous) {
    return { ...odometer, vertex: point, trail: [point] };
  }
  if (getDistanceMeters(vertex, point) < getStepMeters(vertex, point)) {
    return { ...odometer, trail: [...trail, point].slice(-TRAIL_LENGTH) };
  }
  const isGap = getSeconds(previous, point) > GAP_SECONDS;
  return {
    ...odometer,
    routeMeters: odometer.routeMeters + measureStep(vertex, trail, point),
    gapMeters:
      odometer.gapMeters + (isGap ? getDistanceMeters(previous, point) : 0),
    vertex: point,
    trail: [point],
  };
}

/** Ignores a point that is inaccurate, out of order or an impossible jump. */
export function advanceOdometer(odometer: Odometer, point: GpsPoint): Odometer {
  const { candidate } = odometer;
  const confirmed = odometer.trail.at(-1);
  const latest = candidate ?? confirmed;
  if (
    !isAccurate(point) ||
    (latest && point.timeMs <= latest.timeMs) ||
    (confirmed && !isReachable(confirmed, point))
  ) {
    return odometer;
  }
  if (!candidate || isOutlier(confirmed, candidate, point)) {
    return { ...odometer, candidate: point };
  }
  return {
    ...confirmPoint(odometer, candidate),
    candidate: isReachable(candidate, point) ? point : null,
  };
}

/** Includes the unfinished last step, unless the vehicle has never moved. */
export function getOdometerMeters(odometer: Odometer): number {
  const { routeMeters, vertex, trail } = odometer.candidate
    ? confirmPoint(odometer, odometer.candidate)
    : odometer;
  const last = trail.at(-1);
  return routeMeters > 0 && vertex && last
    ? routeMeters + getDistanceMeters(vertex, last)
    : routeMeters;
}

export function hasPosition({ candidate, vertex }: Odometer): boolean {
  return candidate !== null || vertex !== null;
}
