import { saveRecords } from '../../test/createTestContext';
import { buildExpense } from '../../test/factories';
import {
  createPopulatedContext,
  writeMedia,
} from '../../test/transferFactories';
import { MINUTES_PER_DAY } from '../../utils/duration';
import {
  resetOrphanedMediaScan,
  removeOrphanedMedia,
} from './removeOrphanedMedia';

import type { TestContext } from '../../test/createTestContext';

async function createScannedContext(): Promise<TestContext> {
  const context = await createPopulatedContext();
  await writeMedia(context, 'orphan.jpg', 'orphan pixels');
  await removeOrphanedMedia(context);
  return context;
}

/** Calls `interrupt` as the scan lists the media directory. */
function interruptScan(
  { services: { files } }: TestContext,
  interrupt: () => void,
): void {
  const { listNames } = files;
  jest.spyOn(files, 'listNames').mockImplementationOnce(directory => {
    interrupt();
    return listNames(directory);
  });
}

async function scanAfterDays(
  context: TestContext,
  dayCount: number,
): Promise<string[]> {
  context.services.clock.advanceMinutes(dayCount * MINUTES_PER_DAY);
  await removeOrphanedMedia(context);
  return context.services.files.listNames('media');
}

test('removes a file that nothing has named for a week', async () => {
  const context = await createScannedContext();

  expect(await scanAfterDays(context, 7)).toEqual(['receipt.jpg']);
});

test('keeps an orphan for the first week', async () => {
  const context = await createScannedContext();

  expect(await scanAfterDays(context, 6)).toContain('orphan.jpg');
});

test('keeps a file that was added since the last scan', async () => {
  const context = await createScannedContext();
  await writeMedia(context, 'unsaved.jpg', 'its form is open');

  expect(await scanAfterDays(context, 30)).toContain('unsaved.jpg');
});

test('keeps an orphan that a record has named since', async () => {
  const context = await createScannedContext();
  saveRecords(context.database, {
    expenses: [buildExpense({ id: 'late', imageMediaId: 'orphan.jpg' })],
  });

  expect(await scanAfterDays(context, 7)).toContain('orphan.jpg');
});

test('removes nothing when a record changes during the scan', async () => {
  const context = await createScannedContext();
  interruptScan(context, () =>
    saveRecords(context.database, { expenses: [buildExpense({ id: 'late' })] }),
  );

  expect(await scanAfterDays(context, 7)).toContain('orphan.jpg');
});

test('removes nothing when a restore starts during the scan', async () => {
  const context = await createScannedContext();
  interruptScan(context, () => resetOrphanedMediaScan(context));

  expect(await scanAfterDays(context, 7)).toContain('orphan.jpg');
});

test('keeps the receipt of a deleted expense', async () => {
  const context = await createScannedContext();
  context.database.write(({ remove }) => remove('expenses', 'expense'));
  await scanAfterDays(context, 7);

  expect(await scanAfterDays(context, 7)).toEqual(['receipt.jpg']);
});
