import { toRadians } from '../../utils/geodesy';
import type { Route } from '../../models/records/trip';

export type Frame = { width: number; height: number; padding: number };

/** Returns `route` as `[x, y]` pairs centered in `frame`, north up and undistorted. */
export function projectRoute(
  route: Route,
  { width, height, padding }: Frame,
): [number, number][] {
  const longitudeScale = Math.cos(toRadians(route[0]?.[0] ?? 0));
  const xs = route.map(([, longitude]) => longitude * longitudeScale);
  const ys = route.map(([latitude]) => -latitude);
  const getSpan = (values: number[]) =>
    Math.max(...values) - Math.min(...values) || Number.EPSILON;
  const getMiddle = (values: number[]) =>
    (Math.max(...values) + Math.min(...values)) / 2;
  const scale = Math.min(
    (width - 2 * padding) / getSpan(xs),
    (height - 2 * padding) / getSpan(ys),
  );
  const [middleX, middleY] = [getMiddle(xs), getMiddle(ys)];
  return route.map(([latitude, longitude]) => [
    width / 2 + (longitude * longitudeScale - middleX) * scale,
    height / 2 + (-latitude - middleY) * scale,
  ]);
}
