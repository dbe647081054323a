import { strToU8 } from 'fflate';

import { getErrorText } from '../../data/errors/getErrorText';
import { formatClockHours } from '../../data/invoices/formatLine';
import { getPaidMinutes } from '../../data/pay/getPaidMinutes';
import { getRecord, listRecords } from '../../storage/records';
import { createTestContext } from '../../test/createTestContext';
import { createAccountingContext, parseCsv } from '../../test/exportFactories';
import {
  exportText,
  importText,
  previewText,
  writePickedFile,
} from '../../test/transferFactories';
import { sortBy } from '../../utils/collections';
import { toWallClock } from '../../utils/wallClock';
import { previewImport } from './previewImport';

const TOGGL = `User,Client,Project,Description,Billable,Start date,Start time,End date,End time,Duration,Amount (USD)
Sam,Acme,Site,Design,Yes,2024-03-14,09:00:00,2024-03-14,10:30:00,01:30:00,1234.50
Sam,Acme,Site,Deploy,Yes,2024-03-14,23:00:00,2024-03-15,01:00:00,02:00:00,100.00
`;
const TOGGL_ENTRIES = [
  'Acme/Site 2024-03-14 9:00-10:30 90 min 123450 Design',
  'Acme/Site 2024-03-14 23:00-1:00 120 min 10000 Deploy',
];

/** Imports `text` into a new install and describes each entry in one line. */
async function importAndDescribe(text: string): Promise<string[]> {
  const context = await createTestContext();
  const { database } = context;
  await importText(context, text);
  const entries = listRecords(database, 'timeEntries');
  return sortBy(entries, ({ shift }) => shift.startMs).map(entry => {
    const { shift, imported, notes, projectId } = entry;
    const project = getRecord(database, 'projects', projectId);
    const client = getRecord(database, 'clients', project.clientId);
    const times = [
      toWallClock(shift.startMs, shift.startOffsetMinutes),
      toWallClock(shift.endMs, shift.endOffsetMinutes),
    ].map(({ minuteOfDay }) => formatClockHours(minuteOfDay));
    return `${client.name}/${project.name} ${shift.workDate} ${times.join('-')} ${getPaidMinutes(entry)} min ${imported?.amount} ${notes}`.trim();
  });
}

describe('sources', () => {
  test('reads Toggl Track', async () => {
    expect(await importAndDescribe(TOGGL)).toEqual(TOGGL_ENTRIES);
  });

  test('reads the newer Toggl Track columns, with hyphens for empty cells', async () => {
    const text = `Description,Duration,Member,Client,Project,Start date,Start time,Stop date,Stop time
-,0:45:00,Sam,-,-,2025-05-20,10:00:00,2025-05-20,10:45:00`;

    expect(await importAndDescribe(text)).toEqual([
      'No client/No project 2025-05-20 10:00-10:45 45 min 0',
    ]);
  });

  test('reads Clockify, and prices a row from its rate', async () => {
    const text = `Project;Description;Start Date;Start Time;End Date;End Time;Duration (decimal);Billable Rate (USD)
Site;Audit;7/27/22;10:23 AM;7/27/22;1:53 PM;3,5;40,25`;

    expect(await importAndDescribe(text)).toEqual([
      'No client/Site 2022-07-27 10:23-13:53 210 min 14088 Audit',
    ]);
  });

  test.each([
    'Projekt,Startdatum,Startzeit,Dauer (h),Abrechenbar,Rechnungsbetrag (USD)',
    'Proyecto,Fecha de inicio,Hora de inicio,Duración (h),Facturable,Importe facturable (USD)',
    'Projet,Date de début,Heure de début,Durée (décimal),Facturable,Montant facturable (USD)',
    'Projeto,Data de início,Hora de início,Duração (h),Faturável,Valor faturável (USD)',
    'Project,Start Date,Start Time,Duration (h),Billable,Billable Amount ($)',
    'Project,Start date,Start time,Duration,Billable,Amount ()',
  ])('reads the header %s', async header => {
    expect(
      await importAndDescribe(`${header}\nSite,2024-03-14,9:00,2,Yes,80.00`),
    ).toEqual(['No client/Site 2024-03-14 9:00-11:00 120 min 8000']);
  });

  test("skips Clockify's unpaid breaks", async () => {
    const text = `Start Date,Start Time,Duration (h),Billable Amount (USD),Type
2024-03-14,9:00,3:00,150.00,Regular
2024-03-14,12:00,0:30,0.00,Break`;

    expect(await previewText(await createTestContext(), text)).toMatchObject({
      totals: { workedMinutes: 180 },
      timeOffCount: 1,
    });
  });

  test("reads Harvest, and places a date's rows one after another", async () => {
    const text = `Date,Client,Project,Task,Notes,Hours,Billable?,Invoiced?,Billable Rate,Billable Amount
2024-03-04,Acme,Site,Design,Logo,"2,5",Yes,No,"800,0","2.000,0"
2024-03-04,Acme,Site,Admin,,"1,0",No,No,"800,0","0,0"`;

    expect(await importAndDescribe(text)).toEqual([
      'Acme/Site 2024-03-04 9:00-11:30 150 min 200000 Logo (Design)',
      'Acme/Site 2024-03-04 11:30-12:30 60 min 0 Admin',
    ]);
  });

  test('reads HoursTracker with its breaks and adjusted durations', async () => {
    const text = `sep=,
"Job","Clocked In","Clocked Out","Duration","Earnings","Comment","Breaks"
"Venue","16/02/17 07:00","16/02/17 17:15","9:45","292,50","","0.5h (12:00 to 12:30)"
"Venue","06/03/17 13:08","06/03/17 17:49","6,68","","Call-out",""`;

    expect(await importAndDescribe(text)).toEqual([
      'Venue/Venue 2017-02-16 7:00-17:15 585 min 29250',
      'Venue/Venue 2017-03-06 13:08-19:49 401 min 0 Call-out',
    ]);
  });

  test('reads its own export with the same hours, amounts and text', async () => {
    const pickColumns = (text: string) =>
      parseCsv(text).map(row =>
        [
          'Work date',
          'Project',
          'Start time',
          'Breaks',
          'Hours',
          'Amount',
          'Notes',
        ].map(name => row[name]),
      );
    const text = await exportText(await createAccountingContext(), 'entries');
    const target = await createTestContext();

    await importText(target, text);

    expect(pickColumns(await exportText(target, 'entries'))).toEqual(
      pickColumns(text),
    );
  });

  test('adds nothing when its own export returns to the same device', async () => {
    const context = await createAccountingContext();

    const summary = await previewText(
      context,
      await exportText(context, 'entries'),
    );

    expect(summary).toMatchObject({ duplicateCount: 3, range: null });
  });
});

describe('files as people save them', () => {
  test.each<[string, (text: string) => string]>([
    ['a byte order mark', text => `\ufeff${text}`],
    ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
    ['tabs', text => text.replaceAll(',', '\t')],
    [
      'semicolons and decimal commas',
      text => text.replaceAll(',', ';').replaceAll('.', ','),
    ],
    [
      'uppercase headers',
      text => text.replace(/.*/, header => header.toUpperCase()),
    ],
    ['full-width brackets', text => text.replace('(USD)', '（USD）')],
    ['a title above the header', text => `Detailed report, March\n\n${text}`],
    ['empty rows', text => text.replaceAll('\n', '\n\n,,,,,,,,,,\n')],
    ['a total row', text => `${text}Total,,,,,,,,,03:30:00,1334.50\n`],
    ['reordered columns', text => text.replace(/^(\w+),(.*)$/gm, '$2,$1')],
    ['day-first dates', text => text.replace(/2024-03-(\d\d)/g, '$1.03.2024')],
    ['month names', text => text.replace(/2024-03-(\d\d)/g, '$1-Mar-24')],
    ['a formatted amount', text => text.replace('1234.50', '"$1,234.50"')],
    ['scientific notation', text => text.replace('1234.50', '1.2345E+03')],
  ])('reads a file with %s like the clean one', async (_name, edit) => {
    expect(await importAndDescribe(edit(TOGGL))).toEqual(TOGGL_ENTRIES);
  });

  test.each<[string, string | Uint8Array, string]>([
    [
      'another encoding',
      strToU8(TOGGL.replace('Acme', 'Café'), true),
      'CSV UTF-8',
    ],
    [
      'a summary report',
      'Project,Duration\nSite,12:00:00\n',
      'detailed report',
    ],
    ['only a header', 'Date,Hours\n', 'no entries'],
    [
      'a repeated column',
      'Date,Hours,Hours\n2024-03-04,1,2\n',
      '“Hours” appears twice',
    ],
    [
      'an unclosed quote',
      TOGGL.replace('Design', '"Design'),
      'Row 2 has a quotation mark',
    ],
    ['over 25 MB', new Uint8Array(25_000_001), 'limit of 25 MB'],
    [
      'over 100,000 rows',
      `Date,Hours\n${'2024-03-04,1\n'.repeat(100_001)}`,
      '100,000 rows',
    ],
  ])(
    'refuses a file with %s and names the cause',
    async (_name, content, cause) => {
      expect(
        await previewText(await createTestContext(), content).catch(
          getErrorText,
        ),
      ).toContain(cause);
    },
  );
});

describe('rows', () => {
  const HEADER = 'Start date,Start time,End time,Duration,Billable,Amount';

  test.each([
    [',9:00,10:00,1:00,Yes,5', 'It has no date.'],
    [
      '2024-02-30,9:00,10:00,1:00,Yes,5',
      '“2024-02-30” can’t be read as a date.',
    ],
    ['2024-03-04,noon,10:00,1:00,Yes,5', '“noon” can’t be read as a time.'],
    ['2024-03-04,9:00,,,Yes,5', 'It has no hours'],
    ['2024-03-04,9:00,17:00,0.33,Yes,5', 'doesn’t match its start and end'],
    ['2024-03-04,,,24:01,Yes,5', 'longer than 24 hours'],
    ['2024-03-04,9:00,10:00,1:00,Maybe,5', '“Maybe” should be Yes or No.'],
    ['2024-03-04,9:00,10:00,1:00,Yes,"1,234"', 'thousands or decimals'],
    [
      '2024-03-04,9:00,10:00,1:00,Yes,5,50',
      'more cells than there are columns',
    ],
    ['2024-03-04,9:00,9:00,0:00,Yes,5', 'but no hours'],
  ])('refuses %s with its row and cause', async (row, cause) => {
    const summary = await previewText(
      await createTestContext(),
      `Title\n${HEADER}\n\n${row}`,
    );

    expect(summary.refusals).toEqual([
      { rowNumber: 4, cause: expect.stringContaining(cause) },
    ]);
  });

  test('skips a row with no time and no amount', async () => {
    const text = `${HEADER}\n2024-03-04,9:00:00,9:00:20,0:00:20,Yes,`;

    expect(await previewText(await createTestContext(), text)).toMatchObject({
      emptyCount: 1,
      refusals: [],
    });
  });

  test('rounds to whole minutes without making neighbors overlap', async () => {
    const text = `${HEADER}
2024-03-04,9:00:00,9:23:40,0:23:40,Yes,
2024-03-04,9:23:40,10:00:00,0:36:20,Yes,`;

    expect(await importAndDescribe(text)).toEqual([
      'No client/No project 2024-03-04 9:00-9:24 24 min 0',
      'No client/No project 2024-03-04 9:24-10:00 36 min 0',
    ]);
  });

  test('counts elapsed time across a clock change when the file has no duration', async () => {
    expect(
      await importAndDescribe(`${HEADER}\n2024-11-02,22:00,6:00,,Yes,`),
    ).toEqual(['No client/No project 2024-11-02 22:00-6:00 540 min 0']);
  });
});

describe('amounts in another currency', () => {
  const EURO_TEXT = TOGGL.replace('USD', 'EUR');

  test.each([
    ['Amount (EUR)', '5.00', 'EUR'],
    ['Billable Amount (EURO)', '5.00', 'EURO'],
    ['Amount,Currency', '5.00,Euro - EUR', 'EUR'],
    ['Amount,Currency', '5.00,Swiss Franc', 'Swiss Franc'],
    ['Earnings', '¥500', '¥'],
    ['Earnings', '500 kr', 'kr'],
  ])('are asked about for %s of %s', async (headers, cells, label) => {
    const context = await createTestContext();
    const uri = await writePickedFile(
      context,
      `Date,Hours,${headers}\n2024-03-04,1,${cells}`,
    );

    expect(await previewImport(context, { uri, answers: {} })).toEqual({
      kind: 'foreignAmounts',
      currencies: [label],
    });
  });

  test.each([
    ['keep', 1334_50],
    ['omit', 0],
  ] as const)(
    'with the answer %s sum to %i',
    async (foreignAmounts, amount) => {
      const context = await createTestContext();

      const { totals } = await previewText(context, EURO_TEXT, {
        foreignAmounts,
      });

      expect(totals).toEqual({ entryCount: 2, workedMinutes: 210, amount });
    },
  );
});
