import { coordinatesSchema } from '../../models/coordinates';
import type { Coordinates } from '../../models/coordinates';
import type { MapRegion } from '../../models/services/mapServices';

const MINIMUM_SPAN_DEGREES = 0.02;
const SPAN_PADDING = 1.5;

const DEGREES = String.raw`([-+]?\d{1,3}(?:[.,]\d+)?)°?`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}(?: ?([NS]))?[,; ]+${DEGREES}(?: ?([EW]))?\)?$`,
);

/** Reads `34.05, -118.24`, `34,05 -118,24` and `34.05° N, 118.24° W`. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalized = text.trim().toUpperCase().replaceAll('−', '-');
  const [, latitude, latitudeSide, longitude, longitudeSide] =
    COORDINATES_PATTERN.exec(normalized) ?? [];
  // `34,05` is one number, not two.
  if (!latitude || !longitude || /^[-+]?\d+,\d+$/.test(normalized)) {
    return null;
  }
  const toDegrees = (digits: string, isNegative: boolean) => {
    const degrees = Number(digits.replace(',', '.'));
    return isNegative ? -Math.abs(degrees) : degrees;
  };
  const result = coordinatesSchema.safeParse({
    latitude: toDegrees(latitude, latitudeSide === 'S'),
    longitude: toDegrees(longitude, longitudeSide === 'W'),
  });
  return result.data ?? null;
}

/** Five decimals are about one meter. */
export function formatCoordinates({
  latitude,
  longitude,
}: Coordinates): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}

/** Returns a region that shows all of `points`, or `null` without any. */
export function fitRegion(points: Coordinates[]): MapRegion | null {
  const measureAxis = (values: number[], limit: number) => {
    const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
    const span = Math.max(
      (maximum - minimum) * SPAN_PADDING,
      MINIMUM_SPAN_DEGREES,
    );
    return { center: (minimum + maximum) / 2, span: Math.min(span, limit) };
  };
  if (points.length === 0) {
    return null;
  }
  const latitude = measureAxis(
    points.map(point => point.latitude),
    170,
  );
  const longitude = measureAxis(
    points.map(point => point.longitude),
    350,
  );
  return {
    latitude: latitude.center,
    longitude: longitude.center,
    latitudeDelta: latitude.span,
    longitudeDelta: longitude.span,
  };
}
