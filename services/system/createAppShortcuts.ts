import { setItems } from 'expo-quick-actions';
import { AppState } from 'react-native';
import type { Action } from 'expo-quick-actions';
import { ACTION_PATHS } from '../../models/links';
import { skipRepeats } from './skipRepeats';
import type { Shortcuts } from '../../models/services/systemServices';

// The id is the path, because a shortcut's `params` do not survive the launcher.
const ITEMS: Action[] = [
  { id: ACTION_PATHS.clockIn, title: 'Clock In' },
  { id: ACTION_PATHS.clockOut, title: 'Clock Out' },
  { id: ACTION_PATHS.addEntry, title: 'Add Entry' },
  { id: ACTION_PATHS.hoursToday, title: 'Hours Today' },
  { id: ACTION_PATHS.hoursThisWeek, title: 'Hours This Week' },
].map(item => ({ ...item, icon: 'ic_launcher' }));

/** A shortcut opens its link at once, so nothing is ever queued. */
export function createAppShortcuts(): Shortcuts {
  const items = skipRepeats<Action[]>(setItems);
  return {
    setQueueHandler: () => undefined,
    listQueuedActions: async () => [],
    removeQueuedAction: async () => undefined,
    publish: async () => {
      // setItems needs an activity.
      if (AppState.currentState === 'active') {
        await items.apply(ITEMS);
      }
    },
  };
}
