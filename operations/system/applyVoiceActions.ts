import { AppError } from '../../data/errors/AppError';
import { getDeviceState } from '../../storage/deviceState';
import {
  isVoiceActionHandled,
  markVoiceActionHandled,
} from '../../storage/system/voiceActions';
import { sortBy } from '../../utils/collections';
import { syncInBackground } from '../sync/refreshSync';
import { getClockFormatter } from './getClockFormatter';
import { reportRefusal } from './reportRefusal';
import { VOICE_ACTIONS } from './runVoiceAction';
import type { QueuedVoiceAction } from '../../models/services/systemServices';
import type { Context } from '../context';

/** Commits the action and resolves once it is reported. Throws if it should be tried again. */
function applyAction(
  context: Context,
  action: QueuedVoiceAction,
): Promise<void> | null {
  const { database, services } = context;
  const { id, name, timeMs } = action;
  const definition = VOICE_ACTIONS.get(name);
  try {
    const notification = database.write(transaction => {
      if (!definition) {
        throw new AppError('voiceActionInvalid', `unknown name ${name}`);
      }
      markVoiceActionHandled(transaction, id);
      return definition.run(context, action);
    });
    return notification && services.notifications.show(notification);
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    database.write(transaction => markVoiceActionHandled(transaction, id));
    const timeText = getClockFormatter(context).formatInstant(timeMs);
    const title = `Couldn’t ${definition?.verb ?? 'run your shortcut'} at ${timeText}`;
    return reportRefusal(context, { id, title, error });
  }
}

/** Runs each queued action once, in order, as of the time at which it was spoken. */
export async function applyVoiceActions(context: Context): Promise<void> {
  const { database, services } = context;
  const actions = await services.shortcuts.listQueuedActions();
  for (const action of sortBy(actions, ({ timeMs }) => timeMs)) {
    if (getDeviceState(database).isPaused) {
      return;
    }
    if (!isVoiceActionHandled(database, action.id)) {
      await applyAction(context, action)?.catch(services.logError);
    }
    await services.shortcuts.removeQueuedAction(action.id);
  }
}

/** Syncs only if an action is queued, because this runs after every write. */
export async function syncAndApplyVoiceActions(
  context: Context,
): Promise<void> {
  const { database, services } = context;
  const actions = await services.shortcuts.listQueuedActions();
  if (actions.length > 0 && !getDeviceState(database).isPaused) {
    await syncInBackground(context);
    await applyVoiceActions(context);
  }
}
