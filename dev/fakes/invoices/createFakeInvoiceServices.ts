import type { FakeEnvironment } from '../core/createFakeCoreServices';

export function createFakeInvoiceServices(_environment: FakeEnvironment) {
  return {};
}
