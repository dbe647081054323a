import { act, screen } from '@testing-library/react-native';
import { clockIn } from '../../operations/timer/clockIn';
import { buildClient, buildProject } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { openProject } from '../../test/timeActions';
import { MS_PER_SECOND } from '../../utils/duration';
import type { TestContext } from '../../test/createTestContext';
import type { TestInstance } from 'test-renderer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderRunningTimer(): Promise<TestContext> {
  return renderApp({
    records: { clients: [buildClient()], projects: [buildProject()] },
    setUp: context => clockIn(context, { projectId: 'project' }),
  });
}

function advanceOneSecond({ services: { clock } }: TestContext): Promise<void> {
  clock.setTimeMs(clock.getTimeMs() + MS_PER_SECOND);
  return act(() => jest.advanceTimersByTimeAsync(MS_PER_SECOND));
}

/** A render gives an element a new props object, even when no value differs. */
async function listRenderedByTick(context: TestContext): Promise<TestInstance[]> {
  // Lets the screen's first queries and animations finish.
  await advanceOneSecond(context);
  const listElements = () => screen.container.queryAll(() => true);
  const previousProps = new Set(listElements().map(element => element.props));
  await advanceOneSecond(context);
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
