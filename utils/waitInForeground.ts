import type { Unsubscribe } from './createEmitter';
import type { CoreServices } from '../models/services/coreServices';

/** Waits for `delayMs`, but not in the background, where Android runs no timers. */
export async function waitInForeground(
  appState: CoreServices['appState'],
  delayMs: number,
): Promise<void> {
  if (!appState.isForeground()) {
    return;
  }
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: Unsubscribe | undefined;
  await new Promise(resolve => {
    timeoutId = setTimeout(resolve, delayMs);
    unsubscribe = appState.subscribe(resolve);
  });
  clearTimeout(timeoutId);
  unsubscribe?.();
}
