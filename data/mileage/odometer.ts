import { sumBy } from '../../utils/arithmetic';
import { MS_PER_SECOND } from '../../utils/duration';
import { getDistanceMeters } from '../../utils/geodesy';
import {
  advanceSpeedIntegral,
  getSeconds,
  isAwaitingSpeed,
  MAXIMUM_METERS_PER_SECOND,
} from './speedIntegral';
import type {
  GpsPoint,
  Odometer,
  SpeedIntegral,
} from '../../models/recordingTrip';

const MAXIMUM_ACCURACY_METERS = 50;
const MINIMUM_STEP_METERS = 50;
/** A step is this many times its ends' summed accuracy, so jitter never makes one. */
const STEP_ACCURACY_FACTOR = 3;
/** In multiples of a corner's accuracy: the length of each leg, and what they add to the step. */
const LEG_ACCURACY_FACTOR = 4;
const DETOUR_ACCURACY_FACTOR = 1.5;
const MAXIMUM_STEP_POINT_COUNT = 12;
/** A longer interval between points is a loss of signal. */
const GAP_SECONDS = 30;
/** A step this long at this mean speed is parking or walking, whose speeds are not mileage. */
const PARKING_SECONDS = 300;
const WALKING_METERS_PER_SECOND = 2;
/** Speeds that sum to this many times a step's length are stale: the vehicle was stationary. */
const STALE_SPEED_FACTOR = 16;

export const INITIAL_ODOMETER: Odometer = {
  routeMeters: 0,
  vertex: null,
  stepPoints: [],
  candidate: null,
  speedIntegral: null,
  gapMeters: 0,
};

/** iOS reports an invalid position with a negative accuracy. */
export function isAccurate({ accuracyMeters }: GpsPoint): boolean {
  return accuracyMeters >= 0 && accuracyMeters <= MAXIMUM_ACCURACY_METERS;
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

/** The straight distance, or the distance by way of a corner that exceeds the jitter. */
function measureByPosition(
  from: GpsPoint,
  stepPoints: GpsPoint[],
  to: GpsPoint,
): number {
  const straightMeters = getDistanceMeters(from, to);
  const cornerDistances = stepPoints.flatMap(corner => {
    const legs = [from, to].map(end => getDistanceMeters(end, corner));
    const meters = sumBy(legs, leg => leg);
    const isCorner =
      Math.min(...legs) > LEG_ACCURACY_FACTOR * corner.accuracyMeters &&
      meters - straightMeters > DETOUR_ACCURACY_FACTOR * corner.accuracyMeters;
    return isCorner ? meters : [];
  });
  return Math.max(straightMeters, ...cornerDistances);
}

/** Returns `null` unless the speeds cover the step and agree with its positions. */
function measureBySpeed(
  from: GpsPoint,
  { meters }: SpeedIntegral,
  to: GpsPoint,
): number | null {
  if (meters === null) {
    return null;
  }
  const seconds = getSeconds(from, to);
  const isParking =
    seconds > PARKING_SECONDS && meters < WALKING_METERS_PER_SECOND * seconds;
  const stepMeters = getStepMeters(from, to);
  const straightMeters = getDistanceMeters(from, to);
  const isTooShort = meters < straightMeters - stepMeters / 2;
  const isTooLong =
    meters > STALE_SPEED_FACTOR * Math.max(stepMeters, straightMeters);
  return isParking || isTooShort || isTooLong ? null : meters;
}

function startStep(
  vertex: GpsPoint,
): Pick<Odometer, 'vertex' | 'stepPoints' | 'speedIntegral'> {
  return {
    vertex,
    stepPoints: [vertex],
    speedIntegral: { meters: 0, sample: vertex },
  };
}

/** Positions decide whether the vehicle has moved, and speeds, where usable, how far. */
function confirmPoint(odometer: Odometer, point: GpsPoint): Odometer {
  const { vertex, stepPoints } = odometer;
  const previous = stepPoints.at(-1);
  if (!vertex || !previous || !odometer.speedIntegral) {
    return { ...odometer, ...startStep(point) };
  }
  const speedIntegral = advanceSpeedIntegral(
    odometer.speedIntegral,
    previous,
    point,
  );
  if (
    getDistanceMeters(vertex, point) < getStepMeters(vertex, point) ||
    isAwaitingSpeed(speedIntegral, point)
  ) {
    return {
      ...odometer,
      stepPoints: [...stepPoints, point].slice(-MAXIMUM_STEP_POINT_COUNT),
      speedIntegral,
    };
  }
  const stepMeters =
    measureBySpeed(vertex, speedIntegral, point) ??
    measureByPosition(vertex, stepPoints, point);
  const isGap = getSeconds(previous, point) > GAP_SECONDS;
  return {
    ...odometer,
    ...startStep(point),
    routeMeters: odometer.routeMeters + stepMeters,
    gapMeters:
      odometer.gapMeters + (isGap ? getDistanceMeters(previous, point) : 0),
  };
}

function getLatestPoint({
  candidate,
  stepPoints,
}: Odometer): GpsPoint | undefined {
  return candidate ?? stepPoints.at(-1);
}

/** Ignores a point that is inaccurate, out of order or an impossible jump. */
export function advanceOdometer(odometer: Odometer, point: GpsPoint): Odometer {
  const { candidate } = odometer;
  const confirmed = odometer.stepPoints.at(-1);
  const latest = getLatestPoint(odometer);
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

function confirmCandidate(odometer: Odometer): Odometer {
  return odometer.candidate
    ? confirmPoint(odometer, odometer.candidate)
    : odometer;
}

/** Includes the unfinished last step, unless the vehicle has never moved. */
export function getOdometerMeters(odometer: Odometer): number {
  const { routeMeters, vertex, stepPoints, speedIntegral } =
    confirmCandidate(odometer);
  const last = stepPoints.at(-1);
  if (routeMeters === 0 || !vertex || !last || !speedIntegral) {
    return 0;
  }
  const stepMeters =
    measureBySpeed(vertex, speedIntegral, last) ??
    getDistanceMeters(vertex, last);
  return routeMeters + stepMeters;
}

/** Returns the part of `getOdometerMeters` that bridges a loss of signal. */
export function getGapMeters(odometer: Odometer): number {
  return confirmCandidate(odometer).gapMeters;
}

/** False before the first point, and when the latest is over `GAP_SECONDS` old. */
export function hasSignal(odometer: Odometer, nowMs: number): boolean {
  const latest = getLatestPoint(odometer);
  return (
    latest !== undefined && nowMs - latest.timeMs <= GAP_SECONDS * MS_PER_SECOND
  );
}
