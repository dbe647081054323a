import { widgetTheme } from '../styles/widgets';
import { SNAPSHOT_STATES, STATE_NAMES } from '../test/snapshotStates';
import {
  createWidgetRuntime,
  listChildren,
  listNodes,
  listTexts,
  listUrls,
} from '../test/widgetRuntime';
import AndroidWidget from './AndroidWidget';
import { toWidgetProps } from './layoutProps';
import type { WidgetSize } from './types';
import type { StateName } from '../test/snapshotStates';
import type { EvaluateLayout } from '../test/widgetRuntime';

const SIZES: WidgetSize[] = ['small', 'medium', 'large'];

// What expo-widgets' ExpoWidgetEmittableTree.kt converts.
const SUPPORTED_TYPE_PATTERN = /^(Box|Column|Row|Spacer|Text)View$/;
const SUPPORTED_MODIFIER_PATTERN =
  /^(padding|paddingAll|size|width|height|fillMaxSize|fillMaxWidth|background|cornerRadius|openURL)$/;
const MAXIMUM_CHILD_COUNT = 10;

let evaluateLayout: EvaluateLayout;
beforeAll(async () => {
  evaluateLayout = await createWidgetRuntime('android');
});

async function renderWidget(state: StateName, size: WidgetSize) {
  const { frames } = await SNAPSHOT_STATES[state]();
  const props = { ...toWidgetProps(frames[0], widgetTheme), size };
  return evaluateLayout(AndroidWidget, props, { colorScheme: 'light' });
}

test.each(STATE_NAMES)(
  'draws %s in every size within the limits of Glance',
  async state => {
    const roots = await Promise.all(
      SIZES.map(size => renderWidget(state, size)),
    );

    const unsupportedNodes = roots
      .flatMap(listNodes)
      .filter(
        node =>
          !SUPPORTED_TYPE_PATTERN.test(node.type) ||
          listChildren(node).length > MAXIMUM_CHILD_COUNT ||
          node.props.modifiers?.some(
            ({ $type }) => !SUPPORTED_MODIFIER_PATTERN.test($type),
          ),
      );

    expect(unsupportedNodes).toEqual([]);
  },
);

test.each<[StateName, WidgetSize, string[]]>([
  [
    'overtime',
    'small',
    [
      'Northlight Pilot',
      '11h 12m',
      'Today, as of 5:12 PM',
      'Overtime 1.5×',
      'Since 6:00 AM',
      'Double time at 6:00 PM',
    ],
  ],
  [
    'onBreak',
    'medium',
    [
      'Week 40h',
      'Northlight Pilot',
      '6h',
      'Today, as of 12:20 PM',
      'On break',
      'Break since 12:00 PM',
    ],
  ],
  [
    'mealDue',
    'large',
    [
      'Week 39h 20m',
      'Northlight Pilot',
      '5h 20m',
      'Today, as of 11:20 AM',
      'Regular',
      'Since 6:00 AM',
      'Overtime at 2:00 PM',
      'Double time at 6:00 PM',
      'Meal by 12:00 PM',
    ],
  ],
  [
    'offTheClock',
    'small',
    ['Off the clock', '6h 30m', 'Thu, Jan 14', 'Clock In'],
  ],
  [
    'noProjects',
    'large',
    ['Straight Time', 'Add your first project to start clocking in.'],
  ],
])('shows %s in the %s widget', async (state, size, expected) => {
  expect(listTexts(await renderWidget(state, size), 0)).toEqual(expected);
});

test.each(SIZES)('opens the running project from the %s widget', async size => {
  expect(listUrls(await renderWidget('regular', size))).toEqual([
    'straighttime://projects/project',
  ]);
});
