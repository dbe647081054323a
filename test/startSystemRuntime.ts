import { saveSettings } from '../operations/saveSettings';
import { createTestContext } from './createTestContext';
import { buildProject } from './factories';
import { startRuntime } from './renderApp';
import { toTestTimeMs } from './systemFactories';
import type { TestContext, TestRecords } from './createTestContext';
import type { TestRuntime } from './renderApp';

/** A process with no screen, launched in the background on Thursday at 7:00 AM. */
export async function startSystemRuntime(
  records: TestRecords = { projects: [buildProject()] },
  setUp?: (context: TestContext) => void,
): Promise<TestRuntime> {
  const context = await createTestContext(records);
  const { clock, appState, permissions } = context.services;
  clock.setTimeMs(toTestTimeMs('07:00'));
  appState.setForeground(false);
  permissions.setStatus('backgroundLocation', 'granted');
  saveSettings(context, { isOnboarded: true });
  setUp?.(context);
  return startRuntime(context);
}
