import type { Coordinates } from '../models/coordinates';

const EARTH_RADIUS_METERS = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const getHaversine = (degrees: number) =>
    Math.sin(toRadians(degrees) / 2) ** 2;
  const haversine =
    getHaversine(to.latitude - from.latitude) +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      getHaversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
