import { LINK_PREFIX } from '../models/links';
import type { Routes } from '../models/routes/routes';
import type { Services } from '../models/services/services';
import type { LinkingOptions } from '@react-navigation/native';

/** A link only opens a screen; it never changes a record. */
export function createLinking({ links }: Services): LinkingOptions<Routes> {
  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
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
      },
    },
  };
}
