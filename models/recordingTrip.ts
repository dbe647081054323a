import type { Coordinates } from './coordinates';
import type { Rate } from './money';
import type { Trip } from './records/trip';
import type { CalendarDate } from './time';

export type GpsPoint = Coordinates & {
  timeMs: number;
  accuracyMeters: number;
  /** The receiver's own measurement. Without one, iOS reports -1 and Android 0. */
  metersPerSecond?: number;
};

/** The distance that the reported speeds add up to. */
export type SpeedIntegral = {
  /** `null` once speeds were missing while the vehicle moved. */
  meters: number | null;
  /** The latest point whose speed showed movement, or else the first of the step. */
  sample: GpsPoint;
};

/** What the GPS filter keeps between points. */
export type Odometer = {
  /** The length of the route up to `vertex`. */
  routeMeters: number;
  /** The last point of the route. */
  vertex: GpsPoint | null;
  /** The latest points from `vertex` on that their successors have confirmed. */
  stepPoints: GpsPoint[];
  /** The newest point, which its successor may still show to be an outlier. */
  candidate: GpsPoint | null;
  /** From `vertex` to the end of `stepPoints`. */
  speedIntegral: SpeedIntegral | null;
  /** The part of the route that bridges a loss of signal in a straight line. */
  gapMeters: number;
};

/** Local to the recording device. Its id becomes the id of the ended trip. */
export type RecordingTrip = {
  id: string;
  projectId: string | null;
  purpose: string;
  date: CalendarDate;
  startMs: number;
  ratePerMile: Rate;
  odometer: Odometer;
};

export type TripDetails = Pick<RecordingTrip, 'projectId' | 'purpose'>;

export type LiveTrip = RecordingTrip & Pick<Trip, 'mileage' | 'gapMilesTenths'>;
