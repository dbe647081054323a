import {
  buildRoute,
  MAXIMUM_ROUTE_POINT_COUNT,
} from '../../data/mileage/buildRoute';
import { sampleTripPoints } from '../../storage/mileage/tripPoints';
import type { Route } from '../../models/records/trip';
import type { Context } from '../context';

/** More than the route keeps, because points at a stop add nothing to it. */
const SAMPLE_SIZE = 3 * MAXIMUM_ROUTE_POINT_COUNT;

export function getRecordedRoute({ database }: Context): Route {
  return buildRoute(sampleTripPoints(database, SAMPLE_SIZE));
}
