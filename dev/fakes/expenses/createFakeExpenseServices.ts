import type { FakeEnvironment } from '../core/createFakeCoreServices';

export function createFakeExpenseServices(_environment: FakeEnvironment) {
  return {};
}
