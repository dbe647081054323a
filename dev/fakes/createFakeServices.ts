import { createFakeCoreServices } from './core/createFakeCoreServices';
import { createFakeExpenseServices } from './expenses/createFakeExpenseServices';
import { createFakeInvoiceServices } from './invoices/createFakeInvoiceServices';
import { createFakeMapServices } from './maps/createFakeMapServices';
import { createFakeSyncServices } from './sync/createFakeSyncServices';
import { createFakeSystemServices } from './system/createFakeSystemServices';
import { createFakeTransferServices } from './transfer/createFakeTransferServices';
import { createFakeUiServices } from './ui/createFakeUiServices';
import type { FakeCoreOptions } from './core/createFakeCoreServices';
import type { Services } from '../../models/services/services';

/** Stand-ins for the preview and the tests, with extra members that control them. */
export function createFakeServices(options: FakeCoreOptions) {
  const core = createFakeCoreServices(options);
  const environment = { core, host: options.host };
  return {
    ...core,
    ...createFakeUiServices(),
    ...createFakeInvoiceServices(environment),
    ...createFakeExpenseServices(environment),
    ...createFakeMapServices(),
    ...createFakeSyncServices(),
    ...createFakeSystemServices(environment),
    ...createFakeTransferServices(environment),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
