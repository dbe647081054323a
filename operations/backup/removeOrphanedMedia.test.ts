import { setImmediate } from 'node:timers/promises';

import { saveRecords } from '../../test/createTestContext';
import { buildExpense } from '../../test/factories';
import {
  createPopulatedContext,
  writeMedia,
} from '../../test/transferFactories';
import { MINUTES_PER_DAY } from '../../utils/duration';
import {
  createMediaScanListener,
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

/** Calls `interrupt` after the scan has read the records, as it reads its stored state again. */
function interruptScan(
  { services: { deviceStorage } }: TestContext,
  interrupt: () => unknown,
): void {
  const { getItem } = deviceStorage;
  jest
    .spyOn(deviceStorage, 'getItem')
    .mockImplementationOnce(getItem)
    .mockImplementationOnce(async key => {
      await interrupt();
      return getItem(key);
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

test('keeps an orphan that a record comes to name during the scan', async () => {
  const context = await createScannedContext();
  interruptScan(context, () =>
    context.database.write(({ update }) =>
      update('expenses', 'expense', { imageMediaId: 'orphan.jpg' }),
    ),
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

test('keeps the photo of a form that stays open for two weeks', async () => {
  const context = await createPopulatedContext();
  const listener = createMediaScanListener();
  async function enterForeground(): Promise<void> {
    listener.run(context);
    await setImmediate();
  }
  await enterForeground();
  await writeMedia(context, 'unsaved.jpg', 'its form is open');

  for (const dayCount of [7, 7]) {
    context.services.clock.advanceMinutes(dayCount * MINUTES_PER_DAY);
    await enterForeground();
  }

  expect(context.services.files.listNames('media')).toContain('unsaved.jpg');
});
