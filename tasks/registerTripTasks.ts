import { recordTripPoints } from '../operations/mileage/recordTripPoints';
import type { LoadRuntime } from './types';
import type { Services } from '../models/services/services';

export function registerTripTasks(
  services: Services,
  loadRuntime: LoadRuntime,
): void {
  services.tripTracker.setPointHandler(async points => {
    try {
      const runtime = await loadRuntime();
      recordTripPoints(runtime, points);
      await runtime.waitUntilIdle();
    } catch (error) {
      services.logError(error);
    }
  });
}
