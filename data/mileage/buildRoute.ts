import { advanceOdometer, INITIAL_ODOMETER } from './odometer';
import type { GpsPoint } from '../../models/recordingTrip';
import type { Route } from '../../models/records/trip';

export const MAXIMUM_ROUTE_POINT_COUNT = 200;
/** Five decimals of a degree are about one meter. */
const COORDINATE_SCALE = 1e5;

function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** Returns the filtered path, thinned evenly to a size that is cheap to sync. */
export function buildRoute(points: GpsPoint[]): Route {
  const vertices: GpsPoint[] = [];
  let odometer = INITIAL_ODOMETER;
  for (const point of points) {
    odometer = advanceOdometer(odometer, point);
    if (odometer.vertex && odometer.vertex !== vertices.at(-1)) {
      vertices.push(odometer.vertex);
    }
  }
  if (vertices.length > 1 && odometer.candidate) {
    vertices.push(odometer.candidate);
  }
  const stride = Math.ceil(vertices.length / (MAXIMUM_ROUTE_POINT_COUNT - 1));
  return vertices
    .filter((_, index) => index % stride === 0 || index === vertices.length - 1)
    .map(({ latitude, longitude }) => [
      roundCoordinate(latitude),
      roundCoordinate(longitude),
    ]);
}
