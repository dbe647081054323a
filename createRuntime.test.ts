import { setTimeout } from 'node:timers/promises';
import { clockIn } from './operations/timer/clockIn';
import { startSystemRuntime } from './test/startSystemRuntime';

test('shows a new timer in the live status while the app store has not answered', async () => {
  const runtime = await startSystemRuntime();
  const { appState, liveStatus, purchases } = runtime.services;
  Object.assign(purchases ?? {}, {
    isUnlocked: () => Promise.withResolvers().promise,
  });
  appState.setForeground(true);
  appState.setForeground(false);
  await setTimeout();

  clockIn(runtime, { projectId: 'project' });
  await setTimeout();

  expect(liveStatus.getShownShift()).not.toBeNull();
});
