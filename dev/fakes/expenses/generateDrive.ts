import { MS_PER_SECOND } from '../../../utils/duration';
import { toRadians } from '../../../utils/geodesy';
import type { GpsPoint } from '../../../models/recordingTrip';

const ORIGIN = { latitude: 34.08, longitude: -118.26 };
const METERS_PER_DEGREE = 111_195;
/** An accuracy is the radius that holds 68% of positions: 1.51 standard deviations. */
const DEVIATIONS_PER_ACCURACY = 1.51;

/** A straight stretch. Its length is `seconds` × `metersPerSecond`. */
export type Leg = {
  seconds: number;
  metersPerSecond: number;
  /** Clockwise from north. */
  headingDegrees: number;
  hasSignal?: boolean;
};

type DriveOptions = {
  startMs: number;
  accuracyMeters?: number;
  intervalSeconds?: number;
  /** The standard deviation of the reported speed, in meters per second. */
  speedDeviation?: number;
  seed?: number;
};

/** Returns a seeded generator of standard normal values (Lehmer, then Box–Muller). */
function createNormalGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  const getUniform = () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
  return () =>
    Math.sqrt(-2 * Math.log(getUniform())) *
    Math.cos(2 * Math.PI * getUniform());
}

/** Returns the points that a receiver reports along `legs`, each with independent jitter. */
export function generateDrive(
  legs: Leg[],
  {
    startMs,
    accuracyMeters = 8,
    intervalSeconds = 2,
    speedDeviation = 0.3,
    seed = 7919,
  }: DriveOptions,
): GpsPoint[] {
  const getNormal = createNormalGenerator(seed);
  const addJitter = (meters: number) =>
    meters + (getNormal() * accuracyMeters) / DEVIATIONS_PER_ACCURACY;
  const points: GpsPoint[] = [];
  let [north, east, elapsedSeconds] = [0, 0, 0];
  for (const leg of legs) {
    for (let second = 0; second < leg.seconds; second += 1) {
      north += leg.metersPerSecond * Math.cos(toRadians(leg.headingDegrees));
      east += leg.metersPerSecond * Math.sin(toRadians(leg.headingDegrees));
      elapsedSeconds += 1;
      if (leg.hasSignal !== false && elapsedSeconds % intervalSeconds === 0) {
        const latitude = ORIGIN.latitude + addJitter(north) / METERS_PER_DEGREE;
        const metersPerLongitude =
          METERS_PER_DEGREE * Math.cos(toRadians(latitude));
        points.push({
          timeMs: startMs + elapsedSeconds * MS_PER_SECOND,
          latitude,
          longitude: ORIGIN.longitude + addJitter(east) / metersPerLongitude,
          accuracyMeters,
          metersPerSecond: Math.abs(
            leg.metersPerSecond + getNormal() * speedDeviation,
          ),
        });
      }
    }
  }
  return points;
}

/** 29,600 m (18.4 miles) in 27 minutes, with a stop and a tunnel. */
export const SAMPLE_DRIVE: Leg[] = [
  { seconds: 60, metersPerSecond: 10, headingDegrees: 0 },
  { seconds: 100, metersPerSecond: 12, headingDegrees: 270 },
  { seconds: 120, metersPerSecond: 15, headingDegrees: 0 },
  { seconds: 240, metersPerSecond: 0, headingDegrees: 0 },
  { seconds: 200, metersPerSecond: 27, headingDegrees: 290 },
  { seconds: 80, metersPerSecond: 25, headingDegrees: 290, hasSignal: false },
  { seconds: 200, metersPerSecond: 29, headingDegrees: 250 },
  { seconds: 250, metersPerSecond: 28, headingDegrees: 305 },
  { seconds: 200, metersPerSecond: 20, headingDegrees: 350 },
  { seconds: 100, metersPerSecond: 11, headingDegrees: 270 },
  { seconds: 70, metersPerSecond: 10, headingDegrees: 0 },
];
