import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { createRuntime } from '../createRuntime';
import DialogHost from '../dev/fakes/ui/DialogHost';
import { saveSettings } from '../operations/saveSettings';
import { api } from '../store/api';
import { registerTasks } from '../tasks/registerTasks';
import { createTestContext, saveRecords } from './createTestContext';
import type { TestContext, TestRecords } from './createTestContext';
import type { Runtime } from '../createRuntime';
import type { Settings } from '../models/records/settings';

const runningRuntimes: Runtime[] = [];

afterEach(() => {
  for (const runtime of runningRuntimes.splice(0)) {
    runtime.stop();
    // Cancels the cache's eviction timers.
    runtime.store.dispatch(api.util.resetApiState());
  }
});

export type TestRuntime = Runtime & TestContext;

/** Starts a process on the device of `context`: listeners and tasks, but no screen. */
export async function startRuntime({
  services,
}: TestContext): Promise<TestRuntime> {
  const runtime = { ...(await createRuntime(services)), services };
  runningRuntimes.push(runtime);
  registerTasks(services, async () => runtime);
  await runtime.waitUntilIdle();
  return runtime;
}

type RenderOptions = {
  records?: TestRecords;
  /** Onboarding is done unless this says otherwise. */
  settings?: Partial<Settings>;
  /** Runs before the app starts. */
  setUp?: (context: TestContext) => unknown;
};

/** Renders the whole app over real SQLite. */
export async function renderApp({
  records,
  settings,
  setUp,
}: RenderOptions = {}): Promise<TestRuntime> {
  const context = await createTestContext();
  saveSettings(context, { isOnboarded: true, ...settings });
  saveRecords(context.database, records ?? {});
  await setUp?.(context);
  const runtime = await startRuntime(context);
  await render(
    <>
      <App services={runtime.services} loadRuntime={async () => runtime} />
      <DialogHost services={runtime.services} />
    </>,
  );
  return runtime;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string): Promise<void> {
  await fireEvent.press(
    await screen.findByLabelText(new RegExp(`^${name} tab`)),
  );
}
