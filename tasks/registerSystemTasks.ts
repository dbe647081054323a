import type { LoadRuntime } from './types';
import type { Services } from '../models/services/services';

export function registerSystemTasks(
  _services: Services,
  _loadRuntime: LoadRuntime,
): void {}
