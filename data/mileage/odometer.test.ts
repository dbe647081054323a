import {
  generateDrive,
  SAMPLE_DRIVE,
} from '../../dev/fakes/expenses/generateDrive';
import { buildRoute } from './buildRoute';
import {
  advanceOdometer,
  getGapMeters,
  getOdometerMeters,
  hasSignal,
  INITIAL_ODOMETER,
} from './odometer';
import type { Leg } from '../../dev/fakes/expenses/generateDrive';
import type { GpsPoint } from '../../models/recordingTrip';

const SEEDS = [7919, 104_729, 1_299_709, 15_485_863, 179_424_673];
const PARKED: Leg[] = [
  { seconds: 1800, metersPerSecond: 0, headingDegrees: 0 },
];
/** 2,000 m. */
const STRAIGHT: Leg[] = [
  { seconds: 100, metersPerSecond: 20, headingDegrees: 0 },
];

/** 8,000 m, with a right-angle turn after each `blockMeters`. */
function buildZigzag(blockMeters: number): Leg[] {
  return Array.from({ length: 8000 / blockMeters }, (_, index) => ({
    seconds: blockMeters / 10,
    metersPerSecond: 10,
    headingDegrees: index % 2 === 0 ? 0 : 90,
  }));
}

function measureMeters(points: GpsPoint[]): number {
  return getOdometerMeters(points.reduce(advanceOdometer, INITIAL_ODOMETER));
}

function getErrorPercent(points: GpsPoint[], expectedMeters: number): number {
  return Math.abs(measureMeters(points) / expectedMeters - 1) * 100;
}

/** Moves the points at `indexes` east. */
function displacePoints(
  points: GpsPoint[],
  indexes: number[],
  degrees: number,
): GpsPoint[] {
  return points.map((point, index) =>
    indexes.includes(index)
      ? { ...point, longitude: point.longitude + degrees }
      : point,
  );
}

describe.each([4, 8, 20])('with an accuracy of %d m', accuracyMeters => {
  const options = { startMs: 0, accuracyMeters, intervalSeconds: 1 };

  test.each(SEEDS)(
    'measures a 29.6 km drive with jitter, a stop and a tunnel within 2%% (seed %d)',
    seed => {
      const points = generateDrive(SAMPLE_DRIVE, { ...options, seed });

      expect(getErrorPercent(points, 29_600)).toBeLessThan(2);
    },
  );

  test.each(SEEDS)('measures thirty minutes parked as zero (seed %d)', seed => {
    expect(measureMeters(generateDrive(PARKED, { ...options, seed }))).toBe(0);
  });
});

test.each(SEEDS)(
  'measures a turn every 100 m within 2%% at an accuracy of 45 m (seed %d)',
  seed => {
    const options = {
      startMs: 0,
      accuracyMeters: 45,
      intervalSeconds: 1,
      seed,
    };

    const points = generateDrive(buildZigzag(100), options);

    expect(getErrorPercent(points, 8000)).toBeLessThan(2);
  },
);

describe('with a turn every 400 m at an accuracy of 5 m', () => {
  const points = generateDrive(buildZigzag(400), {
    startMs: 0,
    accuracyMeters: 5,
    intervalSeconds: 1,
  });

  test.each<[string, (index: number) => number | undefined]>([
    ['absent', () => undefined],
    ['-1, as on iOS', () => -1],
    ['0, as on Android', () => 0],
    ['impossibly high in one point', index => (index === 20 ? 350 : 10)],
    ['0 in every third point', index => (index % 3 === 0 ? 0 : 10)],
    ['0 for 8 seconds in every 20', index => (index % 20 < 8 ? 0 : 10)],
    ['0 in every other minute', index => (index % 120 < 60 ? 0 : 10)],
  ])('measures within 2%% when the speed is %s', (_name, getSpeed) => {
    const changedPoints = points.map((point, index) => ({
      ...point,
      metersPerSecond: getSpeed(index),
    }));

    expect(getErrorPercent(changedPoints, 8000)).toBeLessThan(2);
  });
});

test('measures thirty minutes parked as zero despite false speeds', () => {
  const points = generateDrive(PARKED, { startMs: 0, speedDeviation: 3 });

  expect(measureMeters(points)).toBe(0);
});

test('adds none of the false speeds of a long stop between two drives', () => {
  const points = generateDrive([...STRAIGHT, ...PARKED, ...STRAIGHT], {
    startMs: 0,
    intervalSeconds: 1,
    speedDeviation: 1,
  });

  expect(getErrorPercent(points, 4000)).toBeLessThan(2);
});

test.each([2.5, 20])(
  'adds no distance for a speed that stays at %d m/s while parked',
  metersPerSecond => {
    const points = generateDrive([...STRAIGHT, ...PARKED], { startMs: 0 }).map(
      point => (point.timeMs > 100_000 ? { ...point, metersPerSecond } : point),
    );

    expect(getErrorPercent(points, 1960)).toBeLessThan(2);
  },
);

test('measures slow traffic within 2% when 3 points in every 12 are dropped', () => {
  const points = generateDrive(
    [{ seconds: 1000, metersPerSecond: 3, headingDegrees: 0 }],
    { startMs: 0, accuracyMeters: 20, intervalSeconds: 1 },
  ).filter((_, index) => index % 12 < 9);

  expect(getErrorPercent(points, 3000)).toBeLessThan(2);
});

test.each([
  [50, 1960],
  [51, 0],
  [-1, 0],
])('with every accuracy at %d m, measures %d m', (accuracyMeters, expected) => {
  const points = generateDrive(STRAIGHT, {
    startMs: 0,
    accuracyMeters: 0,
    speedDeviation: 0,
  }).map(point => ({ ...point, accuracyMeters }));

  expect(measureMeters(points)).toBeCloseTo(expected, 0);
});

test.each<[string, number[], number]>([
  ['a jump of 9 km', [20], 0.1],
  ['a jump that lasts three points', [20, 21, 22], 0.1],
  ['a jump in the first point', [0], 0.1],
  ['a jump in the last point', [49], 0.1],
  ['a spike of 140 m', [20], 0.0015],
])('drops %s', (_name, indexes, degrees) => {
  const points = generateDrive(STRAIGHT, { startMs: 0, accuracyMeters: 0 });

  expect(
    getErrorPercent(displacePoints(points, indexes, degrees), 1940),
  ).toBeLessThan(2);
});

test('ignores points that are delivered twice', () => {
  const points = generateDrive(STRAIGHT, { startMs: 0 });

  expect(measureMeters([...points, ...points])).toBe(measureMeters(points));
});

test('reports the length of a tunnel as a gap', () => {
  const points = generateDrive(SAMPLE_DRIVE, { startMs: 0, accuracyMeters: 0 });

  const odometer = points.reduce(advanceOdometer, INITIAL_ODOMETER);

  expect(getGapMeters(odometer)).toBeCloseTo(2050, -2);
});

test('reports a gap from the first point after it', () => {
  const points = generateDrive(STRAIGHT, {
    startMs: 0,
    accuracyMeters: 0,
  }).filter(({ timeMs }) => timeMs <= 20_000 || timeMs === 100_000);

  const odometer = points.reduce(advanceOdometer, INITIAL_ODOMETER);

  expect(getGapMeters(odometer)).toBeCloseTo(1600, 0);
});

test.each([
  [30, true],
  [31, false],
])(
  '%d seconds after the latest point, hasSignal is %s',
  (seconds, expected) => {
    const points = generateDrive(STRAIGHT, { startMs: 0 });

    const odometer = points.reduce(advanceOdometer, INITIAL_ODOMETER);

    expect(hasSignal(odometer, (100 + seconds) * 1000)).toBe(expected);
  },
);

test('thins a route to at most 200 points', () => {
  const route = buildRoute(generateDrive(SAMPLE_DRIVE, { startMs: 0 }));

  expect(route.length).toBeGreaterThan(100);
  expect(route.length).toBeLessThanOrEqual(200);
});
