import { refreshSync, syncInBackground } from '../operations/sync/refreshSync';
import { applyVoiceActions } from '../operations/system/applyVoiceActions';
import { handleGeofenceEvent } from '../operations/system/handleGeofenceEvent';
import { handleTimerCommand } from '../operations/system/handleTimerCommand';
import { FRAME_DUE, VOICE_QUEUE } from '../operations/system/systemListeners';
import type { LoadRuntime } from './types';
import type { Services } from '../models/services/services';
import type { Context } from '../operations/context';

type Task = (context: Context, timeMs: number) => Promise<void> | void;

export function registerSystemTasks(
  services: Services,
  loadRuntime: LoadRuntime,
): void {
  /** `timeMs` is read first, because starting the runtime takes time. */
  async function runTask(task: Task): Promise<void> {
    const timeMs = services.clock.getTimeMs();
    try {
      const runtime = await loadRuntime();
      await task(runtime, timeMs);
      await runtime.waitUntilIdle();
    } catch (error) {
      services.logError(error);
    }
  }

  services.geofences.setEventHandler(event =>
    runTask(async (context, timeMs) => {
      await syncInBackground(context);
      // What was spoken earlier comes first.
      await applyVoiceActions(context).catch(services.logError);
      await handleGeofenceEvent(context, { ...event, timeMs });
    }),
  );
  services.liveStatus.setEventHandler(event =>
    runTask(async (context, timeMs) => {
      if (event.type !== 'frameDue') {
        await handleTimerCommand(context, { ...event, timeMs });
      }
      context.database.changes.emit([FRAME_DUE]);
      // Removes the status if another device has stopped the timer.
      refreshSync(context);
    }),
  );
  services.shortcuts.setQueueHandler(() =>
    runTask(({ database }) => database.changes.emit([VOICE_QUEUE])),
  );
}
