import { screen } from '@testing-library/react-native';
import type { TestInstance } from 'test-renderer';
import { clockIn } from '../../operations/timer/clockIn';
import { buildClient, buildProject } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { openProject } from '../../test/timeActions';
import { MS_PER_SECOND } from '../../utils/duration';
import type { TestContext } from '../../test/createTestContext';

const TICK_TIMEOUT_MS = 10_000;

function renderRunningTimer(): Promise<TestContext> {
  return renderApp({
    records: { clients: [buildClient()], projects: [buildProject()] },
    setUp: context => clockIn(context, { projectId: 'project' }),
  });
}

async function advanceOneSecond(
  { services: { clock } }: TestContext,
  expectedText: string,
): Promise<void> {
  clock.setTimeMs(clock.getTimeMs() + MS_PER_SECOND);
  await screen.findAllByText(expectedText, {}, { timeout: TICK_TIMEOUT_MS });
}

/** A render gives an element a new props object, even when no value differs. */
async function listRenderedByTick(
  context: TestContext,
): Promise<TestInstance[]> {
  // Lets the screen's first queries finish.
  await advanceOneSecond(context, '0:00:01');
  const listElements = () => screen.container.queryAll(() => true);
  const previousProps = new Set(listElements().map(element => element.props));
  await advanceOneSecond(context, '0:00:02');
  return listElements().filter(element => !previousProps.has(element.props));
}

test('a tick renders only the timer on the Projects tab', async () => {
  const context = await renderRunningTimer();
  await screen.findByRole('timer');

  const elements = await listRenderedByTick(context);

  expect(elements.map(({ props }) => [props.role, props.children])).toEqual([
    ['timer', '0:00:02'],
  ]);
});

test('a tick renders only the timers with Project Detail open', async () => {
  const context = await renderRunningTimer();
  await openProject();

  const elements = await listRenderedByTick(context);

  expect(elements.map(({ props }) => props.role)).toEqual(['timer', 'timer']);
});
