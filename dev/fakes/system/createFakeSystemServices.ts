import type { FakeEnvironment } from '../core/createFakeCoreServices';

export function createFakeSystemServices(_environment: FakeEnvironment) {
  return {};
}
