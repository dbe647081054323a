import { toRate } from '../../data/money/arithmetic';
import { listRecords } from '../../storage/records';
import { createTestContext } from '../../test/createTestContext';
import { buildClient, buildProject } from '../../test/factories';
import { previewText, writePickedFile } from '../../test/transferFactories';
import { runImport } from './runImport';

import type { TestContext } from '../../test/createTestContext';

const HEADER = 'Date,Client,Project,Duration,Billable,Billable Rate,Amount';

async function importAtRate(text: string): Promise<TestContext> {
  const context = await createTestContext();
  const [project] = (await previewText(context, text)).unratedProjects;
  await runImport(context, {
    uri: await writePickedFile(context, text),
    answers: { rates: { [project?.id ?? '']: toRate(80_0000) } },
    billing: { billedThrough: null, isPaid: false },
  });
  return context;
}

test.each([
  ['a rate', '1:00,Yes,50,50.00', []],
  ['no rate and no amount', '1:00,Yes,,', [null]],
  ['a zero rate and a zero amount', '1:00,Yes,0.00,0.00', [null]],
  ['an amount rounded from a whole rate', '0:07:13,Yes,,10.83', [90_0000]],
  ['an amount at a fractional rate', '2:00,Yes,,175.00', [87_5000]],
])('for a new project with %s, suggests %j', async (_name, cells, rates) => {
  const { unratedProjects } = await previewText(
    await createTestContext(),
    `${HEADER}\n2024-03-04,Acme,Site,${cells}`,
  );

  expect(unratedProjects.map(project => project.suggestedRate)).toEqual(rates);
});

test("suggests an existing project's rate for hours with no amount", async () => {
  const context = await createTestContext({
    clients: [buildClient()],
    projects: [buildProject()],
  });

  const { unratedProjects } = await previewText(
    context,
    `${HEADER}\n2024-03-04,Harbor Light Films,Northlight Pilot,1:00,Yes,,`,
  );

  expect(unratedProjects).toMatchObject([{ suggestedRate: 50_0000 }]);
});

test.each([
  ['no amount', '1:30,Yes,,', 120_00],
  ['a zero rate and a zero amount', '1:30,Yes,0.00,0.00', 120_00],
  ['its own amount', '1:30,Yes,,99.00', 99_00],
  ['Billable set to No', '1:30,No,,', 0],
])('at a given rate, prices a row with %s', async (_name, cells, amount) => {
  const { database } = await importAtRate(
    `${HEADER}\n2024-03-04,Acme,Site,${cells}`,
  );

  expect(listRecords(database, 'timeEntries')).toMatchObject([
    { imported: { amount } },
  ]);
});

test('gives a new project the given rate', async () => {
  const { database } = await importAtRate(
    `${HEADER}\n2024-03-04,Acme,Site,1:00,No,,`,
  );

  expect(listRecords(database, 'projects')).toMatchObject([
    { terms: [{ hourlyRate: 80_0000 }] },
  ]);
});
