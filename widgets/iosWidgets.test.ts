import { widgetTheme } from '../styles/widgets';
import { SNAPSHOT_STATES, STATE_NAMES } from '../test/snapshotStates';
import { toTestTimeMs } from '../test/systemFactories';
import {
  createWidgetRuntime,
  listNodes,
  listTexts,
  listUrls,
} from '../test/widgetRuntime';
import IosHomeWidget from './IosHomeWidget';
import IosLockScreenWidget from './IosLockScreenWidget';
import { toWidgetProps } from './layoutProps';
import type { StateName } from '../test/snapshotStates';
import type { EvaluateLayout } from '../test/widgetRuntime';

const LAYOUTS = {
  systemSmall: IosHomeWidget,
  systemMedium: IosHomeWidget,
  systemLarge: IosHomeWidget,
  accessoryRectangular: IosLockScreenWidget,
  accessoryCircular: IosLockScreenWidget,
  accessoryInline: IosLockScreenWidget,
};
type Family = keyof typeof LAYOUTS;

/** The views of expo-widgets' ViewRenderer.swift that the layouts may use. */
const SUPPORTED_TYPE_PATTERN =
  /^((Text|HStack|VStack|ZStack|Rectangle|Image|Spacer|Link|AccessoryWidgetBackground)View|react\.fragment)$/;

let evaluateLayout: EvaluateLayout;
beforeAll(async () => {
  evaluateLayout = await createWidgetRuntime('ios');
});

async function renderWidget(
  state: StateName,
  widgetFamily: Family,
  environment = {},
) {
  const { frames } = await SNAPSHOT_STATES[state]();
  const root = evaluateLayout(
    LAYOUTS[widgetFamily],
    toWidgetProps(frames[0], widgetTheme),
    {
      widgetFamily,
      ...environment,
    },
  );
  return {
    root,
    texts: listTexts(root, frames[0].timeMs),
    urls: listUrls(root),
  };
}

test.each(STATE_NAMES)(
  'draws every frame of %s in every family with supported views',
  async state => {
    const { frames } = await SNAPSHOT_STATES[state]();

    const nodes = frames.flatMap(frame =>
      Object.entries(LAYOUTS).flatMap(([widgetFamily, layout]) =>
        listNodes(
          evaluateLayout(layout, toWidgetProps(frame, widgetTheme), {
            widgetFamily,
            colorScheme: 'dark',
          }),
        ),
      ),
    );

    expect(
      nodes.filter(({ type }) => !SUPPORTED_TYPE_PATTERN.test(type)),
    ).toEqual([]);
  },
);

test.each<[StateName, Family, string[]]>([
  [
    'overtime',
    'systemSmall',
    ['Northlight Pilot', '11:12:00', 'Today', '11:12:00', 'Overtime 1.5×'],
  ],
  [
    'regular',
    'systemMedium',
    [
      'Northlight Pilot',
      '3:15:00',
      'Today',
      '3:15:00',
      'Overtime at 2:00 PM',
      'Regular',
      'Week',
      '37:15:00',
    ],
  ],
  [
    'mealLate',
    'systemLarge',
    [
      'Northlight Pilot',
      'Regular',
      '6:20:00',
      'Today',
      '6:20:00',
      'Since 6:00 AM',
      'Overtime at 2:00 PM',
      'Double time at 6:00 PM',
      'Meal was due 12:00 PM',
      'Week',
      '40:20:00',
    ],
  ],
  [
    'onBreak',
    'systemSmall',
    ['Northlight Pilot', '6h', 'Today', '6h', 'On break'],
  ],
  [
    'offTheClock',
    'systemSmall',
    ['Off the clock', '6h 30m', 'Today', 'Clock In'],
  ],
  [
    'offTheClock',
    'systemLarge',
    [
      'Off the clock',
      '6h 30m',
      'Today',
      'Clock In · Northlight Pilot',
      'Clock In · Trade Show',
      'Week',
      '40h 30m',
    ],
  ],
  [
    'noProjects',
    'systemMedium',
    ['Straight Time', 'Add your first project to start clocking in.'],
  ],
  [
    'paused',
    'systemSmall',
    ['Paused', 'Reopen Straight Time to finish resetting sync.'],
  ],
  [
    'overtime',
    'accessoryRectangular',
    ['Northlight Pilot', 'OT', '11:12:00', 'Double time at 6:00 PM'],
  ],
  ['doubleTime', 'accessoryCircular', ['DT', '13:00:00']],
  ['overtime', 'accessoryInline', ['OT · ', '11:12:00']],
  ['offTheClock', 'accessoryInline', ['6h 30m today']],
])('shows %s in %s', async (state, family, expected) => {
  expect((await renderWidget(state, family)).texts).toEqual(expected);
});

test('keeps the shift and the totals ticking within a frame', async () => {
  const { root } = await renderWidget('regular', 'systemMedium');

  expect(listTexts(root, toTestTimeMs('09:45'))).toEqual(
    expect.arrayContaining(['3:45:00', '37:45:00']),
  );
});

test.each(Object.keys(LAYOUTS) as Family[])(
  'opens the running project from %s',
  async family => {
    expect((await renderWidget('regular', family)).urls).toEqual([
      'straighttime://projects/project',
    ]);
  },
);

test('offers to clock in to the last project from the small widget', async () => {
  expect((await renderWidget('offTheClock', 'systemSmall')).urls).toEqual([
    'straighttime://clock-in?projectId=project',
  ]);
});

test('leaves out the fill behind text on a tinted home screen', async () => {
  const { root } = await renderWidget('overtime', 'systemSmall', {
    widgetRenderingMode: 'accented',
    widgetContentMargins: {},
  });

  const modifiers = listNodes(root).flatMap(node => node.props.modifiers ?? []);
  expect(modifiers.map(({ $type }) => $type)).not.toContain('background');
});
