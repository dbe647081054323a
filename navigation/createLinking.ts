import type { LinkingOptions } from '@react-navigation/native';
import {
  ACTION_PATHS,
  CURRENT_SHIFT_PATH,
  LINK_PREFIX,
  RECORDING_TRIP_PATH,
} from '../models/links';
import type { Routes } from '../models/routes/routes';
import type { Services } from '../models/services/services';

/** A link only opens a screen; it never changes a record. */
export function createLinking({
  links,
  liveStatusLinks,
}: Services): LinkingOptions<Routes> {
  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: async () =>
      (await links.getInitialUrl()) ?? liveStatusLinks.getInitialUrl(),
    subscribe: listener => {
      const subscriptions = [links, liveStatusLinks].map(source =>
        source.subscribe(listener),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    config: {
      initialRouteName: 'Home',
      screens: {
        Home: {
          screens: {
            Projects: 'projects',
            Receipts: 'receipts',
            Invoices: 'invoices',
            Finances: 'finances',
            Settings: 'settings',
          },
        },
        ProjectDetail: 'projects/:projectId',
        EntryEdit: 'projects/:projectId/entries/:entryId',
        InvoiceDetail: 'invoices/:invoiceId',
        InvoiceReminder: 'invoices/:invoiceId/reminder',
        Sync: 'sync',
        CurrentShift: CURRENT_SHIFT_PATH,
        TripRecording: RECORDING_TRIP_PATH,
        ClockInLink: ACTION_PATHS.clockIn,
        ClockOutLink: ACTION_PATHS.clockOut,
        AddEntryLink: ACTION_PATHS.addEntry,
        Hours: 'hours/:period',
        Automation: 'settings/automation',
        TimerUndo: 'undo/:timerId',
      },
    },
  };
}
