import { registerSystemTasks } from './registerSystemTasks';
import { registerTripTasks } from './registerTripTasks';
import type { LoadRuntime } from './types';
import type { Services } from '../models/services/services';

/** Runs synchronously at start, because the system may launch the app only for a task. */
export function registerTasks(
  services: Services,
  loadRuntime: LoadRuntime,
): void {
  registerTripTasks(services, loadRuntime);
  registerSystemTasks(services, loadRuntime);
}
