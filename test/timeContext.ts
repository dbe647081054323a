import { saveSettings } from '../operations/saveSettings';
import { saveEntitlement } from '../storage/purchase/entitlement';
import { createTestContext } from './createTestContext';
import { buildProject } from './factories';
import { parseTestTime } from './timeFactories';
import type { TestContext, TestRecords } from './createTestContext';

export function setClock(
  { services }: TestContext,
  time: string,
  date?: string,
): void {
  services.clock.setTimeMs(parseTestTime(time, date));
}

/** A device at `time` on January 14, 2027, with the projects `project` and `other`. */
export async function createClockContext(
  time: string,
  records: TestRecords = {},
): Promise<TestContext> {
  const context = await createTestContext({
    projects: [
      buildProject(),
      buildProject({ id: 'other', name: 'Brand Refresh' }),
    ],
    ...records,
  });
  setClock(context, time);
  return context;
}

/** Ends the free period of a device that has not bought the unlock. */
export function lockApp(context: TestContext): void {
  saveSettings(context, { freePeriodStartMs: 0 });
  context.database.write(transaction => saveEntitlement(transaction, false));
}
