import { activityTheme } from '../styles/widgets';
import { SNAPSHOT_STATES } from '../test/snapshotStates';
import { toTestTimeMs } from '../test/systemFactories';
import {
  createWidgetRuntime,
  listNodes,
  listTexts,
} from '../test/widgetRuntime';
import { toShiftActivityContent } from './layoutProps';
import ShiftActivity from './ShiftActivity';
import TripActivity from './TripActivity';
import type { ShiftActivityProps, TripActivityProps } from './types';
import type { StateName } from '../test/snapshotStates';
import type { EvaluateLayout, LayoutNode } from '../test/widgetRuntime';

type Sections = Record<
  'banner' | 'compactLeading' | 'compactTrailing' | 'minimal',
  LayoutNode
>;

const PAYLOAD_LIMIT_BYTES = 4096;

let evaluateLayout: EvaluateLayout;
beforeAll(async () => {
  evaluateLayout = await createWidgetRuntime('ios');
});

async function renderShift(state: StateName, environment = {}) {
  const snapshot = await SNAPSHOT_STATES[state]();
  const content = toShiftActivityContent(snapshot, activityTheme);
  if (!content) {
    throw new Error(`state ${state} has no shift`);
  }
  return {
    ...content,
    ...evaluateLayout<ShiftActivityProps, Sections>(
      ShiftActivity,
      content.props,
      environment,
    ),
    nowMs: snapshot.frames[0].timeMs,
  };
}

test.each<[StateName, string[]]>([
  ['regular', ['Regular', '3:15:00', 'Overtime at 2:00 PM']],
  ['overtime', ['Overtime 1.5×', '11:12:00', 'Double time at 6:00 PM']],
  ['doubleTime', ['Double time 2×', '13:00:00', 'Since 6:00 AM']],
  [
    'mealDue',
    [
      'Regular',
      '5:20:00',
      'Overtime at 2:00 PM',
      'Meal by 12:00 PM',
      '0:40:00',
    ],
  ],
  [
    'mealLate',
    ['Regular', '6:20:00', 'Overtime at 2:00 PM', 'Meal was due 12:00 PM'],
  ],
  [
    'onBreak',
    ['On break', '6h', 'Break since 12:00 PM', 'Unpaid break', '0:20:00'],
  ],
  ['over24Hours', ['Over 24 hours', '24h', 'Since 6:00 AM']],
])('shows %s on the lock screen', async (state, expected) => {
  const { banner, nowMs } = await renderShift(state);

  expect(listTexts(banner, nowMs)).toEqual(['Northlight Pilot', ...expected]);
});

test.each<StateName>(['offTheClock', 'noProjects', 'paused'])(
  'has no activity for %s',
  async state => {
    expect(
      toShiftActivityContent(await SNAPSHOT_STATES[state](), activityTheme),
    ).toBeNull();
  },
);

test('shows the tier and the time in the Dynamic Island', async () => {
  const { compactLeading, compactTrailing, minimal, nowMs } =
    await renderShift('overtime');

  expect(
    [compactLeading, compactTrailing, minimal].map(node =>
      listTexts(node, nowMs),
    ),
  ).toEqual([['OT'], ['11:12:00'], ['OT']]);
});

test('goes stale when overtime starts, even if a meal is due first', async () => {
  const { staleDate } = await renderShift('mealDue');

  expect(staleDate).toEqual(new Date(toTestTimeMs('14:00')));
});

test('shows the next tier once stale', async () => {
  const { banner } = await renderShift('regular', { isStale: true });

  expect(listTexts(banner, toTestTimeMs('14:05'))).toEqual([
    'Northlight Pilot',
    'Overtime 1.5×',
    '8:05:00',
    'Double time at 6:00 PM',
  ]);
});

test('fills the bar of each tier over the time that it lasts', async () => {
  const { banner } = await renderShift('overtime');

  const bars = listNodes(banner).filter(({ type }) => type === 'ProgressView');
  expect(bars.map(({ props }) => props.timerInterval ?? props.value)).toEqual([
    1,
    { lower: toTestTimeMs('14:00'), upper: toTestTimeMs('18:00') },
    { lower: toTestTimeMs('18:00'), upper: toTestTimeMs('20:00') },
  ]);
});

test('fits the payload limit with a very long project name', async () => {
  const { props } = await renderShift('longName');

  // ActivityKit encodes the props, already a JSON string, a second time.
  const payload = JSON.stringify({
    name: 'ShiftActivity',
    props: JSON.stringify(props),
  });
  expect(Buffer.byteLength(payload)).toBeLessThan(PAYLOAD_LIMIT_BYTES);
});

test('shows the distance of a trip', () => {
  const trip = {
    title: 'Location scout',
    titleHtml: '',
    startMs: toTestTimeMs('09:00'),
    distanceText: '18.4 mi',
    amountText: '$14.08',
  };

  const { banner, compactTrailing } = evaluateLayout<
    TripActivityProps,
    Sections
  >(TripActivity, { ...activityTheme, trip });

  expect(
    [banner, compactTrailing].map(node =>
      listTexts(node, toTestTimeMs('09:25')),
    ),
  ).toEqual([['Location scout', '0:25:00', '18.4 mi', '$14.08'], ['18.4 mi']]);
});
