import { findRecord } from '../../storage/records';
import { saveRecords } from '../../test/createTestContext';
import { buildTimeEntry } from '../../test/factories';
import { buildDraftInvoice } from '../../test/invoiceFactories';
import { createClockContext, lockApp } from '../../test/timeContext';
import { buildClockInterval, buildTemplate } from '../../test/timeFactories';
import { saveSettings } from '../saveSettings';
import { clockIn } from '../timer/clockIn';
import { deleteTimeEntry } from './deleteTimeEntry';
import { getEntryDraft } from './getEntryDraft';
import { previewEntry } from './previewEntry';
import { saveTimeEntry } from './saveTimeEntry';
import type { TestContext } from '../../test/createTestContext';

const ENTRY = buildTimeEntry({
  date: '2027-01-12',
  start: '07:00',
  end: '18:00',
  notes: 'Stage 4',
});

let context: TestContext;

beforeEach(async () => {
  context = await createClockContext('17:00', { timeEntries: [ENTRY] });
});

test.each([
  ['shiftEmpty', buildTimeEntry({ start: '09:00', end: '09:00' })],
  ['recordNotFound', buildTimeEntry({ projectId: 'missing' })],
])('refuses a new entry with %s', (code, entry) => {
  expect(() => saveTimeEntry(context, entry)).toThrow(
    expect.objectContaining({ code }),
  );
});

describe('after the free period', () => {
  beforeEach(() => lockApp(context));

  test('refuses a new entry', () => {
    expect(() => saveTimeEntry(context, buildTimeEntry())).toThrow(
      expect.objectContaining({ code: 'purchaseRequired' }),
    );
  });

  test('still corrects a stored entry', () => {
    saveTimeEntry(context, { ...ENTRY, notes: 'Stage 5' });

    expect(findRecord(context.database, 'timeEntries', ENTRY.id)?.notes).toBe(
      'Stage 5',
    );
  });
});

test.each([
  ['edit', () => saveTimeEntry(context, { ...ENTRY, notes: '' })],
  ['delete', () => deleteTimeEntry(context, ENTRY.id)],
])('refuses to %s an entry that a draft invoice bills', (_, change) => {
  const invoice = buildDraftInvoice({
    number: 1042,
    content: { recordIds: [ENTRY.id] },
  });
  saveRecords(context.database, { invoices: [invoice] });

  expect(change).toThrow(
    expect.objectContaining({
      code: 'recordBilled',
      details: { invoiceNumber: 1042 },
    }),
  );
});

describe('the preview', () => {
  test('does not overlap the stored version of the same entry', () => {
    expect(previewEntry(context, ENTRY).overlaps).toEqual([]);
  });

  test('names an overlapping entry of another project', () => {
    const entry = buildTimeEntry({ projectId: 'other', date: '2027-01-12' });

    expect(previewEntry(context, entry).overlaps).toEqual([
      { projectName: 'Northlight Pilot', shift: ENTRY.shift, isRunning: false },
    ]);
  });

  test('names an overlapping timer', () => {
    clockIn(context, { projectId: 'other' });
    context.services.clock.advanceMinutes(60);
    const entry = buildTimeEntry({
      date: '2027-01-14',
      start: '16:00',
      end: '17:30',
    });

    expect(previewEntry(context, entry).overlaps).toMatchObject([
      { projectName: 'Brand Refresh', isRunning: true },
    ]);
  });
});

describe('a new entry', () => {
  test('starts today with the times of the last entry and the current rounding step', () => {
    saveSettings(context, { roundingMinutes: 15 });

    expect(getEntryDraft(context, { projectId: 'project' })).toMatchObject({
      date: '2027-01-14',
      ...buildClockInterval('07:00', '18:00'),
      roundingMinutes: 15,
      notes: '',
    });
  });

  test('follows an entry of today', () => {
    saveTimeEntry(
      context,
      buildTimeEntry({ date: '2027-01-14', start: '07:00', end: '12:00' }),
    );

    expect(getEntryDraft(context, { projectId: 'project' })).toMatchObject(
      buildClockInterval('12:00', '13:00'),
    );
  });

  test('takes the times and break of a template', () => {
    saveRecords(context.database, { templates: [buildTemplate()] });

    expect(
      getEntryDraft(context, { projectId: 'project', templateId: 'template' }),
    ).toMatchObject({
      ...buildClockInterval('09:00', '17:00'),
      breaks: [buildClockInterval('12:00', '12:30')],
    });
  });

  test('copies another entry to today', () => {
    expect(
      getEntryDraft(context, { projectId: 'project', copiedEntryId: ENTRY.id }),
    ).toMatchObject({
      date: '2027-01-14',
      notes: 'Stage 4',
    });
  });
});
