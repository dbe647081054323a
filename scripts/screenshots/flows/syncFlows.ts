import { toAmount } from '../../../data/money/arithmetic';
import { createAmountLine } from '../../../data/pay/createLine';
import { formatPairingCode } from '../../../data/sync/pairingCode';
import {
  fillField,
  openTab,
  pressButton,
  waitForText,
} from '../../../test/e2e/actions';
import { buildExpense, buildTimeEntry } from '../../../test/factories';
import {
  dropRequest,
  FAKE_SERVER_ADDRESS,
  respondWith,
} from '../../../test/fakeBackend';
import { buildSentInvoice } from '../../../test/invoiceFactories';
import {
  captureSecondRequest,
  connectPage,
  createPreviewBackend,
  openSync,
  pushRecords,
  saveRecords,
  setCameraPermission,
  turnOnSync,
} from '../syncActions';
import type { ReplacedEdit } from '../../../models/records/replacedEdit';
import type { Flow } from '../types';

const SYNCED_TEXT = 'Everything is up to date.';
const KEY = 'screenshot'.repeat(4);
const CLOCK = '1799600000000-00000-tablet';

const ENTRY = buildTimeEntry({
  id: 'sample',
  projectId: 'brand',
  date: '2026-06-08',
});
const EXPENSE = buildExpense({ id: 'parking', projectId: 'northlight' });

function buildReplacedEdit(
  collection: string,
  recordId: string,
  fields: ReplacedEdit['fields'],
): ReplacedEdit {
  const editedAtMs = Date.parse('2027-01-13T09:12:00-08:00');
  return {
    id: recordId,
    collection,
    recordId,
    fields,
    isRecordDeleted: false,
    editedAtMs,
  };
}

const REPLACED_EDITS = [
  buildReplacedEdit('timeEntries', ENTRY.id, {
    shift: buildTimeEntry({
      date: '2026-06-08',
      end: '19:30',
      breaks: [{ start: '13:00', end: '13:30' }],
    }).shift,
  }),
  buildReplacedEdit('expenses', EXPENSE.id, {
    amount: toAmount(52_00),
    category: 'other',
  }),
  buildReplacedEdit('clients', 'alder', {
    email: 'invoices@alderfinch.example',
  }),
];

const CONFLICTING_INVOICES = [
  buildSentInvoice({
    id: 'first',
    number: 2001,
    content: { recordIds: [ENTRY.id] },
  }),
  buildSentInvoice({
    id: 'second',
    number: 2001,
    content: {
      total: toAmount(1840_00),
      recordIds: [ENTRY.id, EXPENSE.id],
      recordFingerprints: { [EXPENSE.id]: 'before the edit' },
    },
  }),
];

const SPLIT_DAY_ENTRIES = [
  { id: 'morning', start: '07:00', end: '11:00' },
  { id: 'evening', start: '16:00', end: '20:00' },
].map(times =>
  buildTimeEntry({ ...times, projectId: 'northlight', date: '2026-05-04' }),
);
const SPLIT_DAY_INVOICES = SPLIT_DAY_ENTRIES.map((entry, index) =>
  buildSentInvoice({
    id: entry.id,
    number: 2002 + index,
    content: {
      total: toAmount(650_00),
      recordIds: [entry.id],
      payLines: [createAmountLine(entry, 'dayRate', toAmount(650_00))],
    },
  }),
);

export const flows: Flow[] = [
  {
    name: 'sync-status',
    data: 'demo',
    run: async (page, capture) => {
      const backend = createPreviewBackend();
      const connection = await connectPage(page, backend);
      await openSync(page);
      await capture('off');
      await pressButton(page, 'Turn on sync');
      await fillField(page, 'Server address', 'http://sync.example.com');
      await pressButton(page, 'Start syncing');
      await capture('setup');
      await fillField(page, 'Server address', FAKE_SERVER_ADDRESS);
      const firstSync = captureSecondRequest(
        connection,
        'POST /sync/push',
        () => capture('first-sync'),
      );
      await pressButton(page, 'Start syncing');
      await firstSync;
      await waitForText(page, SYNCED_TEXT);
      await capture('synced', { isMainScreen: true });
      await pressButton(page, 'Pair another device');
      await capture('code', { isMainScreen: true });
      pushRecords(backend, []);
      await page.evaluate(() =>
        window.preview.services.appState.setForeground(true),
      );
      await waitForText(page, 'Your devices are paired');
      await capture('code-used');
      await pressButton(page, 'Done');
      await pressButton(page, 'Server');
      await capture('address');
      await pressButton(page, 'Cancel');

      connection.interceptAll(dropRequest);
      await saveRecords(page, 'expenses', [EXPENSE]);
      await waitForText(page, 'Can’t reach your sync server.');
      await capture('error');
      await pressButton(page, 'Back');
      await page.getByRole('alert').first().scrollIntoViewIfNeeded();
      await capture('settings-error');
      await pressButton(page, 'Sync');
      connection.interceptNext('POST /sync/push', () => respondWith(413, ''));
      connection.interceptAll(null);
      await waitForText(page, '1 item couldn’t sync.');
      await capture('rejected');
      await pressButton(page, 'Reset Sync');
      await capture('reset');
      await pressButton(page, 'Reset');
      await capture('paused');
      await pressButton(page, 'Back');
      await openTab(page, 'Projects');
      await capture('projects-paused');
    },
  },
  {
    name: 'sync-review',
    data: 'demo',
    run: async (page, capture) => {
      const connection = await connectPage(page);
      await openSync(page);
      await turnOnSync(page);
      await pressButton(page, 'Conflicts');
      await capture('no-conflicts');
      await saveRecords(page, 'timeEntries', [ENTRY, ...SPLIT_DAY_ENTRIES]);
      await saveRecords(page, 'expenses', [EXPENSE]);
      await saveRecords(page, 'invoices', CONFLICTING_INVOICES);
      await saveRecords(page, 'invoices', SPLIT_DAY_INVOICES);
      await capture('conflicts', { isTall: true });
      await pressButton(page, 'Back');
      await pressButton(page, 'Replaced edits');
      await capture('no-replaced-edits');
      await saveRecords(page, 'replacedEdits', REPLACED_EDITS);
      await capture('replaced-edits', { isMainScreen: true });
      await pressButton(page, 'Back');
      await pressButton(page, 'Delete the server’s copy');
      await capture('delete');
      await pressButton(page, 'Cancel');
      connection.interceptAll(() => respondWith(401, { code: 'key_deleted' }));
      await pressButton(page, 'Sync now');
      await waitForText(page, 'Pair again');
      await capture('deleted-elsewhere');
      await pressButton(page, 'Back');
      await capture('settings', { isTall: true });
      await openTab(page, 'Invoices');
      await capture('invoices');
    },
  },
  {
    name: 'sync-pairing',
    data: 'fresh',
    run: async (page, capture) => {
      const backend = createPreviewBackend();
      backend.addKey(KEY);
      const records = Array.from({ length: 250 }, (_, index) => ({
        collection: index === 0 ? 'settings' : 'groups',
        id: index === 0 ? 'settings' : `group-${index}`,
        fields:
          index === 0
            ? { isOnboarded: true }
            : { name: 'Group', sortOrder: index },
        updatedAt: CLOCK,
        fieldUpdatedAt: {},
        deletedAt: null,
      }));
      pushRecords(backend, records);
      const connection = await connectPage(page, backend);
      await pressButton(page, 'I already use Straight Time');
      await pressButton(page, 'Pair with my other device');
      await capture('permission');
      await setCameraPermission(page, 'denied');
      await capture('denied');
      await setCameraPermission(page, 'granted');
      await fillField(page, 'Pairing code', 'https://example.com/menu');
      await pressButton(page, 'Pair');
      await capture('scan', { isMainScreen: true });

      const firstSync = captureSecondRequest(connection, 'GET /sync/pull', () =>
        capture('progress'),
      );
      await fillField(
        page,
        'Pairing code',
        formatPairingCode({ address: FAKE_SERVER_ADDRESS, key: KEY }),
      );
      await pressButton(page, 'Pair');
      await firstSync;
      await waitForText(page, 'Your devices are paired');
      await capture('paired');
    },
  },
];
