import type { FakeEnvironment } from '../core/createFakeCoreServices';

export function createFakeTransferServices(_environment: FakeEnvironment) {
  return {};
}
