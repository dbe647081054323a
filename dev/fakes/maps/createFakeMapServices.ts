import type { FakeEnvironment } from '../core/createFakeCoreServices';

export function createFakeMapServices(_environment: FakeEnvironment) {
  return {};
}
