import type { FakeEnvironment } from '../core/createFakeCoreServices';

export function createFakeSyncServices(_environment: FakeEnvironment) {
  return {};
}
